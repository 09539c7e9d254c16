import { inspect } from 'node:util';

import { editCard, setTriggerEnabled, signOut, trashCard } from '@focus/client';
import { goOffline, rowsOf } from '@focus/client/test/test-device';
import { createFakeHealthStore, morningSteps } from '@focus/client/test/triggers/fake-health-store';
import { DEFAULT_HEALTH_GOALS, HEALTH_DATA_TYPES, newTriggerCondition } from '@focus/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, show } from '../test-app';
import { launchedApps, world } from '../world';
import { aPhone, STEPS } from './a-phone';
import { triggerStandIns } from './stand-ins';

async function walk(phone, steps = 5200) {
  phone.health.data.steps = morningSteps(steps);
  await phone.backgroundChecks.run();
}

const titlesOf = (notifications) => [...notifications.values()].map(({ title }) => title);

describe('a steps trigger at 5,000', () => {
  async function aWalker() {
    const phone = await aPhone();
    return { ...phone, triggerId: await phone.addTrigger(STEPS) };
  }

  test('prompts once when the store reports 5,200 steps', async () => {
    const phone = await aWalker();

    await walk(phone);
    await phone.backgroundChecks.run();

    expect(titlesOf(phone.notifications.shown)).toEqual(['Start focus on Checkout flow?']);
  });

  test('syncs an event that says it was met, and holds no step values', async () => {
    const phone = await aWalker();

    await walk(phone);

    expect(await rowsOf(await world.anotherDeviceOf(phone.device), 'trigger_events')).toEqual([
      {
        id: expect.any(String),
        userId: expect.any(String),
        triggerId: phone.triggerId,
        firedAt: '2027-03-11T09:00:00.000Z',
        isMet: true,
      },
    ]);
  });

  test('prompts offline too', async () => {
    const phone = await aWalker();
    await goOffline(phone.device);

    await walk(phone);

    expect(phone.notifications.shown).toHaveLength(1);
  });

  test('is checked when the app returns to the front', async () => {
    const phone = await aWalker();
    phone.health.data.steps = morningSteps(5200);

    await phone.device.wake();

    await waitFor(() => expect(phone.notifications.shown).toHaveLength(1));
  });

  test('is checked when the app starts', async () => {
    const { device, health } = await aWalker();
    for (const app of launchedApps) await app.stop();
    await device.close();
    health.data.steps = morningSteps(5200);

    const { adapters } = await launchApp({
      device: device.adapters,
      openDatabase: async () => device.adapters.database,
      triggers: triggerStandIns({ health }),
    });

    await waitFor(() => expect(adapters.timer.notifications.shown).toHaveLength(1));
  });

  test('wants background checks only while it is on', async () => {
    const { device, triggerId, backgroundChecks } = await aWalker();
    expect(backgroundChecks.isWanted).toBe(true);

    await setTriggerEnabled(device, triggerId, false);

    await waitFor(() => expect(backgroundChecks.isWanted).toBe(false));
  });
});

describe('a tap on a prompt that starts the app', () => {
  async function tapPrompt(phone) {
    await walk(phone);
    phone.notifications.tap(phone.notifications.shown[0]);
    await show(phone);
  }

  test('opens the timer on its card', async () => {
    const phone = await aPhone();
    await phone.addTrigger(STEPS);

    await tapPrompt(phone);

    expect(await screen.findByRole('button', { name: 'Start focus' })).toBeEnabled();
    expect(screen.getByText('Checkout flow')).toBeVisible();
  });

  test('opens the daily brief if the trigger is set that way', async () => {
    const phone = await aPhone();
    await editCard(phone.device, phone.cardId, { dueDate: '2027-03-11' });
    await phone.addTrigger(STEPS, { cardId: null });

    await tapPrompt(phone);

    expect(await screen.findByText(/Step 1 of/)).toBeVisible();
  });

  test('asks for another card if its own is gone', async () => {
    const phone = await aPhone();
    await phone.addTrigger(STEPS);
    await trashCard(phone.device, phone.cardId);

    await tapPrompt(phone);

    expect(await screen.findByRole('button', { name: 'Card: Choose' })).toBeVisible();
  });
});

describe('a time of day', () => {
  async function anEarlyRiser() {
    const phone = await aPhone();
    const triggerId = await phone.addTrigger({
      type: 'timeOfDay',
      time: '07:30',
      weekdays: [0, 3],
    });
    return { ...phone, triggerId, scheduled: phone.notifications.scheduled };
  }

  test('is scheduled for each of its days', async () => {
    const { scheduled } = await anEarlyRiser();

    expect([...scheduled.values()]).toMatchObject([
      { weekday: 0, hour: 7, minute: 30, title: 'Start focus on Checkout flow?' },
      { weekday: 3, hour: 7, minute: 30, title: 'Start focus on Checkout flow?' },
    ]);
  });

  test("follows its card's new title", async () => {
    const { device, cardId, scheduled } = await anEarlyRiser();

    await editCard(device, cardId, { title: 'Cart' });

    await waitFor(() =>
      expect(titlesOf(scheduled)).toEqual(['Start focus on Cart?', 'Start focus on Cart?']),
    );
  });

  test('is cancelled when it is turned off', async () => {
    const { device, triggerId, scheduled } = await anEarlyRiser();

    await setTriggerEnabled(device, triggerId, false);

    await waitFor(() => expect(scheduled.size).toBe(0));
  });

  test('is cancelled at sign-out', async () => {
    const { device, scheduled } = await anEarlyRiser();

    await signOut(device);

    await waitFor(() => expect(scheduled.size).toBe(0));
  });
});

describe('health values', () => {
  /** Every amount and every sample's time has this fraction, which nothing else in the app has. */
  const MARK = /\.731/;
  const at = (time: string, day = 11) => `2027-03-${day}T${time}:00.731Z`;
  const morning = { start: at('07:00'), end: at('07:30') };

  /** Enough to meet every trigger of a default phone but "heart rate below". */
  const MARKED_DATA = {
    steps: [{ ...morning, amount: 86_421.731 }],
    distanceKm: [{ ...morning, amount: 61.731 }],
    activeKcal: [{ ...morning, amount: 3917.731 }],
    sleep: [{ start: at('00:00'), end: at('09:05') }],
    workout: [{ start: at('09:06'), end: at('09:20') }],
    mindfulness: [morning],
    heartRate: ['09:22', '09:28'].map((time) => ({ at: at(time), bpm: 143.731 })),
    restingHeartRate: [
      { at: at('07:00', 10), bpm: 52.731 },
      { at: at('07:00'), bpm: 77.731 },
    ],
  };

  async function allTablesOf({ adapters: { database } }) {
    const tables = await database.all(`select name from sqlite_master where type = 'table'`, []);
    return Promise.all(tables.map(({ name }) => database.all(`select * from "${name}"`, [])));
  }

  /** A phone with a trigger of each health type, half an hour after they were made. */
  async function aWatchedPhone() {
    const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) =>
      jest.spyOn(console, level),
    );
    const health = createFakeHealthStore({ permitted: Object.values(HEALTH_DATA_TYPES) });
    const phone = await aPhone({ health });
    for (const type of Object.keys(HEALTH_DATA_TYPES)) {
      await phone.addTrigger(newTriggerCondition(type, DEFAULT_HEALTH_GOALS));
    }
    await world.advance(30 * 60_000);
    await phone.backgroundChecks.run();

    const { network, reportedErrors } = phone.device.adapters;
    const traces = async () => ({
      requests: network.requests,
      tables: await allTablesOf(phone.device),
      logs: logs.map((log) => log.mock.calls),
      reportedErrors: reportedErrors.splice(0),
      prompts: phone.notifications.shown,
    });
    return { ...phone, traces };
  }

  const asText = (value) =>
    inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

  afterEach(() => jest.restoreAllMocks());

  test('reach no request, table, log, error report or prompt when triggers fire', async () => {
    const phone = await aWatchedPhone();
    phone.health.data = MARKED_DATA;

    await phone.backgroundChecks.run();

    const traces = await phone.traces();
    expect(traces.prompts).toHaveLength(10);
    expect(asText(traces)).not.toMatch(MARK);
  });

  test("reach none of them when the store's error quotes them", async () => {
    const phone = await aWatchedPhone();
    phone.health.failure = new Error(`Bad record: ${JSON.stringify(MARKED_DATA)}`);

    await phone.backgroundChecks.run();
    phone.health.failure = undefined;

    const traces = await phone.traces();
    expect(traces.reportedErrors).toHaveLength(11);
    expect(asText(traces)).not.toMatch(MARK);
  });
});
