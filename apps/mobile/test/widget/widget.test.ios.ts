import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { aBoardWithCard } from '@focus/client/test/builders';
import { DAY_MS } from '@focus/domain';
import { waitFor } from '@testing-library/react-native';
import { addUserInteractionListener, createWidget } from 'expo-widgets';

import { show } from '../test-app';
import { press } from '../user';
import { server } from '../world';
import {
  anAppWithWidget,
  columnOf,
  describeWidget,
  endProcess,
  startProcess,
} from './widget-contract';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(),
  addUserInteractionListener: jest.fn(),
}));

/** What expo-widgets keeps in the app group's `UserDefaults`, and who listens for taps. */
let system;

beforeEach(() => {
  system = { layout: '', timeline: [], listeners: new Set() };
});

createWidget.mockImplementation((_name, layout) => {
  system.layout = layout;
  return {
    getTimeline: async () => system.timeline.map((entry) => ({ ...entry })),
    updateTimeline(entries) {
      system.timeline = entries.map(({ date, props }) => ({ date, props: asPropertyList(props) }));
    },
  };
});

addUserInteractionListener.mockImplementation((listener) => {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
});

function asPropertyList(props) {
  return JSON.parse(JSON.stringify(props), (key, value) => {
    if (value === null) throw new Error(`UserDefaults cannot store the null at ${key}`);
    return value;
  });
}

const VIEWS = [
  'Button',
  'Circle',
  'Divider',
  'HStack',
  'Image',
  'Link',
  'Spacer',
  'Text',
  'VStack',
];
const jsx = (type, props) => ({ type, ...props });
const WIDGET_GLOBALS = {
  ...modifiers,
  ...Object.fromEntries(VIEWS.map((name) => [name, name])),
  _jsx: jsx,
  _jsxs: jsx,
};

const currentEntry = () => system.timeline.findLast(({ date }) => date <= server.clock.now());

/** Runs the layout's text apart from the app, as the widget's process does. */
function drawn() {
  const layout = runInNewContext(`(${system.layout})`, WIDGET_GLOBALS);
  const within = (node) => (node?.type ? [node, ...[node.children].flat(2).flatMap(within)] : []);
  return within(
    layout(currentEntry().props, { widgetFamily: 'systemLarge', colorScheme: 'light' }),
  );
}

async function tap(label: string) {
  const button = drawn().find((node) =>
    node.modifiers?.some((modifier) => modifier.label === label),
  );
  currentEntry().props = asPropertyList({ ...currentEntry().props, ...button.onPress() });

  for (const listener of system.listeners)
    listener({ source: 'CalendarWidget', target: button.target });
}

const homeScreen = {
  texts: () => drawn().flatMap((node) => (node.type === 'Text' && node.children) || []),
  tap,
  async tapWithAppClosed(label, app) {
    await tap(label);
    return startProcess(app);
  },
  updateWithAppClosed: async () => {},
};

describeWidget(homeScreen);

test('the projects are picked in the app', async () => {
  const { app } = await anAppWithWidget(homeScreen);
  await aBoardWithCard(app.device, { name: 'Brand' });
  await show(app, '/more/widget');

  await press('Brand', 'checkbox');

  await waitFor(() => expect(homeScreen.texts()).toContain('Nothing is due today.'));
});

test('a box shows its tick at once with the app closed', async () => {
  const { app } = await anAppWithWidget(homeScreen);
  await endProcess(app);

  await tap('Complete Checkout flow');

  expect(drawn().find((node) => node.type === 'Image').systemName).toBe('checkmark.square.fill');
});

test('a tick from a page that has since turned over is still applied', async () => {
  const { app, cardId, doneColumnId } = await anAppWithWidget(homeScreen);
  await endProcess(app);
  await tap('Complete Checkout flow');
  await server.advance(2 * DAY_MS);

  const device = await startProcess(app);

  await waitFor(async () => expect(await columnOf(device, cardId)).toBe(doneColumnId));
});

test('a redraw keeps a tick that the app has not taken', async () => {
  const { app, cardId } = await anAppWithWidget(homeScreen);
  const adapter = app.adapters.widget.homeScreen;
  await endProcess(app);
  await tap('Complete Checkout flow');

  await adapter.show([currentEntry().props.page], []);

  expect(await adapter.heldTicks()).toMatchObject([{ cardId, isDone: true }]);
});

test('after two weeks without the app, the widget asks for it in place of showing an old day', async () => {
  const { app } = await anAppWithWidget(homeScreen);
  await endProcess(app);

  await server.advance(14 * DAY_MS);

  expect(homeScreen.texts()).toEqual(['Calendar', 'Open the app to see today’s cards.']);
});
