import { moveCard } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { press } from '../user';
import { anAppWithWidget, columnOf, describeWidget, startProcess, TODAY } from './widget-contract';

// The library's own JavaScript runs, over this stand-in for its native module.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 7, width: 320, height: 300 }],
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const WIDGET = { widgetName: 'CalendarWidget', widgetId: 7, width: 320, height: 300 };
const native = NativeModules.AndroidWidget;
const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const components = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

const runTask = (event) => tasks.mock.lastCall[1]()({ ...WIDGET, ...event });

function drawn(node = native.drawWidgetById.mock.lastCall[0].light) {
  return [node.props, ...node.children.flatMap((child) => drawn(child))];
}

function clickOn(label: string) {
  const { clickAction, clickActionData } = drawn().find(
    (each) => each.accessibilityLabel === label,
  );
  return {
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  };
}

/** Android calls the task as soon as the entry file has run, before the database is open. */
async function startForTask(app, event) {
  const opening = startProcess(app);
  await runTask(event);
  return opening;
}

async function showConfigurationScreen() {
  const Configuration = components.mock.lastCall[1]();
  await render(<Configuration widgetInfo={WIDGET} />);

  const insets = { top: 24, right: 0, bottom: 16, left: 0 };
  await fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets } });
}

const homeScreen = {
  texts: () => drawn().flatMap(({ text }) => text || []),
  tap: (label) => runTask(clickOn(label)),
  tapWithAppClosed: (label, app) => startForTask(app, clickOn(label)),
  updateWithAppClosed: (app) => startForTask(app, { widgetAction: 'WIDGET_UPDATE' }),
};

beforeEach(() => native.drawWidgetById.mockClear());

describeWidget(homeScreen);

test('a tap that Android delivers again does not finish the card again', async () => {
  const { app, cardId, columnIds } = await anAppWithWidget(homeScreen);
  const click = clickOn('Complete Checkout flow');
  await runTask(click);
  await moveCard(app.device, cardId, { columnId: columnIds[1] });

  await runTask(click);

  expect(await columnOf(app.device, cardId)).toBe(columnIds[1]);
});

test('the configuration screen picks the projects and lets Android add the widget', async () => {
  const { app } = await anAppWithWidget(homeScreen);
  await aBoardWithCard(app.device, { name: 'Brand', title: 'Logo', dueDate: TODAY });
  await showConfigurationScreen();

  await press('Brand', 'checkbox');
  await press('Done');

  await waitFor(() => expect(homeScreen.texts()).not.toContain('Checkout flow'));
  expect(native.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok');
});
