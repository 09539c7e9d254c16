import { pauseTimer, startFocus } from '@focus/client';
import { minutes } from '@focus/server/test/test-clock';
import { screen, waitFor } from '@testing-library/react-native';

import { createTimerDisplay } from '../../src/platform/timer/display';
import { createNotifications } from '../../src/platform/timer/notifications';
import { show } from '../test-app';
import { press } from '../user';
import { server, world } from '../world';
import { ios } from './ios-system';
import { anAppWithCard, expectDigits, minutesUntil, timerOf } from './timer-app';

jest.mock('expo-widgets', () => jest.requireActual('./ios-system').expoWidgets);
jest.mock('expo-notifications', () => jest.requireActual('./ios-system').expoNotifications);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path, options) => `focustimer://${path}?${new URLSearchParams(options?.queryParams)}`,
}));

beforeEach(ios.reset);

function anIPhone() {
  const notifications = createNotifications();
  return anAppWithCard({ notifications, display: createTimerDisplay(notifications) });
}

async function aFocus() {
  const app = await anIPhone();
  await startFocus(app.device, app.cardId);
  await waitFor(() => expect(ios.scheduled.size).toBe(2));
  return app;
}

describe('the Live Activity', () => {
  test('Pause freezes its time, and the timer in the app matches it', async () => {
    const app = await anIPhone();
    await show(app, `/timer?cardId=${app.cardId}`);
    await press('Start focus');
    await waitFor(() => expect(ios.activity).toBeDefined());
    await server.advance(minutes(10));

    ios.press('Pause');
    await screen.findByText('Paused');
    await world.advance(minutes(5));

    expect(ios.lockScreen().clock).toMatchObject({ children: '15:00', timerInterval: undefined });
    await expectDigits('15:00');
  });

  test('has the card, the cycle and a countdown that the system draws', async () => {
    await aFocus();

    const { title, subtitle, clock } = ios.lockScreen();

    expect([title, subtitle]).toEqual(['Checkout flow', 'Focus · Cycle 1 of 4']);
    expect(minutesUntil(clock.timerInterval.upper)).toBe(25);
  });

  test('goes on to the break without the app', async () => {
    await aFocus();

    const { subtitle, clock } = ios.lockScreen({ isStale: true });

    expect(minutesUntil(ios.activity.staleDate)).toBe(25);
    expect(subtitle).toBe('Short break · Cycle 2 is next');
    expect(minutesUntil(clock.timerInterval.upper)).toBe(30);
  });

  test('ends through its Stop link', async () => {
    const app = await aFocus();
    const { search } = new URL(ios.lockScreen().buttons.Stop.destination);

    await show(app, `/timer${search}`);

    await waitFor(() => expect(ios.activity).toBeUndefined());
  });

  test('a link that names another run stops nothing', async () => {
    const app = await aFocus();

    await show(app, `/timer?stop=${app.device.newId()}`);
    await expectDigits('25:00');
    await app.device.wake();

    expect(timerOf(app).state.status).toBe('running');
  });

  test('can be turned off without an error', async () => {
    ios.areActivitiesEnabled = false;

    const { device } = await aFocus();

    expect(device.adapters.reportedErrors).toEqual([]);
  });
});

describe('notifications', () => {
  test('both phase ends are scheduled ahead', async () => {
    await aFocus();

    expect([...ios.scheduled.values()].map(({ trigger }) => minutesUntil(trigger.date))).toEqual([
      25, 30,
    ]);
  });

  test('a pause takes the phase ends back', async () => {
    const { device } = await aFocus();

    await pauseTimer(device);

    await waitFor(() => expect(ios.scheduled.size).toBe(0));
  });

  test("a weekly one on Sunday is on the library's weekday 1", async () => {
    await createNotifications().schedule(
      { id: 'a', title: 'Plan', url: '/' },
      { weekday: 0, hour: 9, minute: 30 },
    );

    expect(ios.scheduled.get('a').trigger).toMatchObject({
      type: 'weekly',
      weekday: 1,
      hour: 9,
      minute: 30,
    });
  });

  test('the tap that started the app is told once', () => {
    ios.lastResponse = { notification: { request: { content: { data: { url: '/timer' } } } } };
    const open = jest.fn();

    createNotifications().onOpen(open);
    createNotifications().onOpen(open);

    expect(open.mock.calls).toEqual([['/timer']]);
  });

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('no permission, with canAskAgain %s, is %s', async (canAskAgain, permission) => {
    ios.permissions = { granted: false, canAskAgain };

    expect(await createNotifications().permission()).toBe(permission);
  });
});
