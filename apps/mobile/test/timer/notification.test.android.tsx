import { startFocus, stopTimer } from '@focus/client';
import { durationsOn } from '@focus/client/test/timer/durations';
import { minutes } from '@focus/server/test/test-clock';
import { screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AlarmType } from 'react-native-notify-kit';

import { createTimerDisplay } from '../../src/platform/timer/display';
import { push } from '../../src/platform/timer/push';
import { launchApp, show } from '../test-app';
import { press } from '../user';
import { launchedApps, server, world } from '../world';
import { anAndroidSystem } from './android-system';
import { timerStandIns } from './stand-ins';
import { anAppWithCard, expectDigits, minutesUntil } from './timer-app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'project' } } } },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  BackgroundNotificationTaskResult: { NewData: 0 },
  registerTaskAsync: async () => null,
  getExpoPushTokenAsync: async () => ({ type: 'expo', data: 'ExponentPushToken[pixel]' }),
}));

let android;
beforeEach(() => void (android = anAndroidSystem()));

const ongoing = () => android.shown.get('timer');

async function aFocus(card = {}) {
  const app = await anAppWithCard({ display: createTimerDisplay(), push }, card);
  await startFocus(app.device, app.cardId);
  await waitFor(() => expect(android.alarms.size).toBe(2));
  await app.device.sync.now();
  return app;
}

/** Ends the app's process, and the service with it. Returns what starts it again, with no screen. */
async function kill(app) {
  await app.stop();
  await app.device.close();
  launchedApps.clear();
  world.devices.delete(app.device);
  android.hasService = false;

  return () =>
    launchApp({ ...app.adapters, timer: timerStandIns({ display: createTimerDisplay(), push }) });
}

test('Pause in the notification freezes its time, and the timer in the app matches it', async () => {
  const app = await anAppWithCard({ display: createTimerDisplay() });
  await show(app, `/timer?cardId=${app.cardId}`);
  await press('Start focus');
  await waitFor(() => expect(ongoing()).toBeDefined());
  await server.advance(minutes(10));

  await android.press('Pause');
  await world.advance(minutes(5));

  expect(ongoing()).toMatchObject({
    body: 'Focus · Paused at 15:00',
    android: { showChronometer: false },
  });
  await screen.findByText('Paused');
  await expectDigits('15:00');
});

test('Pause works in a process that was started with no screen', async () => {
  const restart = await kill(await aFocus());
  await server.advance(minutes(10));
  const app = await restart();

  await android.press('Pause');

  expect(ongoing().body).toBe('Focus · Paused at 15:00');
  await world.advance(minutes(5));
  await show(app, '/timer');
  await expectDigits('15:00');
});

test('a focus shows from a foreground service, with a countdown that the system draws', async () => {
  await aFocus();

  expect(ongoing()).toMatchObject({
    title: 'Checkout flow',
    body: 'Focus · Cycle 1 of 4',
    android: {
      asForegroundService: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
    },
  });
  expect(minutesUntil(ongoing().android.timestamp)).toBe(25);
});

test("a card's title stays text, though the library reads HTML", async () => {
  await aFocus({ title: 'Fix <b> & more' });

  expect(ongoing().title).toBe('Fix &lt;b> &amp; more');
});

test('both phase ends are set as alarm clocks', async () => {
  await aFocus();

  const triggers = [...android.alarms.values()].map(({ trigger }) => trigger);
  expect(
    triggers.map(({ timestamp, alarmManager }) => [minutesUntil(timestamp), alarmManager.type]),
  ).toEqual([
    [25, AlarmType.SET_ALARM_CLOCK],
    [30, AlarmType.SET_ALARM_CLOCK],
  ]);
});

test('the alarm turns the notification into the break', async () => {
  await aFocus();
  await server.advance(minutes(25));

  await android.sound('timer-focus-end');

  expect(ongoing().android.actions.map(({ title }) => title)).toEqual([
    'Stop',
    'Pause',
    'Skip break',
  ]);
});

test('an alarm stays set when the app notices the end of the focus first', async () => {
  const app = await aFocus();

  await world.advance(minutes(25));
  await app.stop();

  expect([...android.alarms.keys()]).toEqual(['timer-focus-end', 'timer-break-end']);
});

test('Stop leaves no notification, service or alarm', async () => {
  await aFocus();

  await android.press('Stop');

  expect([android.shown.size, android.hasService, android.alarms.size]).toEqual([0, false, 0]);
});

test('Stop has reached the server before the process may end', async () => {
  const app = await aFocus();
  await server.advance(minutes(10));

  await android.press('Stop');
  await kill(app);

  expect(await durationsOn(await world.anotherDeviceOf(app.device))).toEqual([600]);
});

test('a restart in the background brings the notification back, without the service', async () => {
  const restart = await kill(await aFocus());
  android.shown.clear();
  android.mayStartService = false;
  await server.advance(minutes(12));

  await restart();

  await waitFor(() => expect(minutesUntil(ongoing().android.timestamp)).toBe(13));
});

test('a tap on the notification opens the timer', async () => {
  const app = await aFocus();

  await android.tap();
  await show(app);

  await expectDigits('25:00');
});

test('a push takes the notification away after a stop on another device', async () => {
  const app = await aFocus();
  const web = await world.anotherDeviceOf(app.device);
  const restart = await kill(app);
  await stopTimer(web);
  await waitFor(async () =>
    expect(await server.pushesSent()).toMatchObject([{ token: 'ExponentPushToken[pixel]' }]),
  );

  await restart();
  await defineTask.mock.lastCall[1]();

  expect(ongoing()).toBeUndefined();
});
