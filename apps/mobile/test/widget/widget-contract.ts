import { addCard, cardById, editCard, pickWidgetProject, signOut } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { goOffline, goOnline, rowsOf } from '@focus/client/test/test-device';
import { HOUR_MS } from '@focus/domain';
import { waitFor } from '@testing-library/react-native';

import { createWidgetAdapters } from '../../src/platform/widget/create';
import { aSignedInApp, launchApp } from '../test-app';
import { launchedApps, server, world } from '../world';

// The real one reads the scheme from the config that a build embeds.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `focustimer://${path}`,
}));

export const TODAY = '2027-03-11';

/** The app with the platform's real adapter, once its widget shows a card that is due today. */
export async function anAppWithWidget(homeScreen) {
  const app = await aSignedInApp({ widget: createWidgetAdapters() });
  const board = await aBoardWithCard(app.device, { dueDate: TODAY });
  await app.device.sync.now();
  await waitFor(() => expect(homeScreen.texts()).toContain('Checkout flow'));
  return { app, ...board, doneColumnId: board.columnIds[2] };
}

export async function endProcess(app) {
  await app.stop();
  await app.device.close();
  launchedApps.clear();
  world.devices.delete(app.device);
}

/** Registers the handlers at once, and resolves to the device when its database is open. */
export async function startProcess({ adapters }) {
  const { device } = await launchApp({ ...adapters, widget: createWidgetAdapters() });
  return device;
}

export const columnOf = async (device, cardId) => (await device.read(cardById(cardId))).columnId;

/** What the widget does on both platforms. Each one's test file plays its home screen. */
export function describeWidget(homeScreen: {
  texts: () => string[];
  tap: (label: string) => Promise<void>;
  /** Leaves the app running again, and resolves to its device. */
  tapWithAppClosed: (label: string, app) => Promise<unknown>;
  /** Lets the system do what it does by itself as time passes. */
  updateWithAppClosed: (app) => Promise<void>;
}) {
  test('the widget shows the date, the week and today’s cards', async () => {
    await anAppWithWidget(homeScreen);

    expect(homeScreen.texts().join('|')).toBe(
      'Thursday|11 March|1 left today|1 project|M|8|T|9|W|10|T|11|F|12|S|13|S|14|Checkout flow|Storefront',
    );
  });

  test('the widget follows a card’s new title', async () => {
    const { app, cardId } = await anAppWithWidget(homeScreen);

    await editCard(app.device, cardId, { title: 'Guest checkout' });

    await waitFor(() => expect(homeScreen.texts()).toContain('Guest checkout'));
  });

  test('the widget shows only the picked projects', async () => {
    const { app } = await anAppWithWidget(homeScreen);
    const brand = await aBoardWithCard(app.device, {
      name: 'Brand',
      title: 'Logo',
      dueDate: TODAY,
    });

    await pickWidgetProject(app.device, brand.projectId, true);

    await waitFor(() => expect(homeScreen.texts()).not.toContain('Checkout flow'));
    expect(homeScreen.texts()).toContain('Logo');
  });

  test('a second tap on a box reopens the card', async () => {
    const { app, cardId, columnIds } = await anAppWithWidget(homeScreen);
    await homeScreen.tap('Complete Checkout flow');
    await waitFor(() => expect(homeScreen.texts()).toContain('0 left today'));

    await homeScreen.tap('Reopen Checkout flow');

    await waitFor(async () => expect(await columnOf(app.device, cardId)).toBe(columnIds[0]));
  });

  test('a tick made offline with the app closed reaches the server, once', async () => {
    const { app, cardId, doneColumnId } = await anAppWithWidget(homeScreen);
    await goOffline(app.device);
    await endProcess(app);

    const device = await homeScreen.tapWithAppClosed('Complete Checkout flow', app);
    await waitFor(() => expect(homeScreen.texts()).toContain('0 left today'));
    await goOnline(device);

    const changes = await rowsOf(device, 'outbox');
    expect(changes.filter(({ label }) => label === 'Complete card')).toHaveLength(1);
    expect(await columnOf(await world.anotherDeviceOf(device), cardId)).toBe(doneColumnId);
  });

  test('the widget turns over at the user’s midnight with the app closed', async () => {
    const { app, boardId, columnIds } = await anAppWithWidget(homeScreen);
    await addCard(app.device, {
      boardId,
      columnId: columnIds[0],
      title: 'Logo',
      dueDate: '2027-03-12',
    });
    await endProcess(app);

    await server.advance(14 * HOUR_MS);
    await homeScreen.updateWithAppClosed(app);

    expect(homeScreen.texts()).toEqual(expect.arrayContaining(['Friday', '12 March', 'Logo']));
    expect(homeScreen.texts()).not.toContain('Checkout flow');
  });

  test('the widget empties at sign-out', async () => {
    const { app } = await anAppWithWidget(homeScreen);

    await signOut(app.device);

    await waitFor(() =>
      expect(homeScreen.texts()).toEqual(['Calendar', 'Sign in to see today’s cards.']),
    );
  });
}
