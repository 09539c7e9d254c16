import { hours, minutes } from '@focus/server/test/test-clock';
import { describe, expect, test } from 'vitest';

import {
  checkHealthTriggers,
  createTrigger,
  deleteTrigger,
  healthStatus,
  HealthStoreLockedError,
  refusedChanges,
  setTriggerEnabled,
} from '../../src/index.ts';
import { goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { createFakeHealthStore, morningSteps } from './fake-health-store.ts';

const { aDevice, anotherDeviceOf, advance, restart } = await worldForFile();

const STEPS = { type: 'stepsGoal', steps: 5000 };

/** Resolves to the types of the triggers that prompted. */
async function check(device, health) {
  const prompted = [];
  await checkHealthTriggers(device, health, async ({ condition }) => {
    prompted.push(condition.type);
  });
  return prompted;
}

/** A phone whose trigger at 5,000 steps is met and has yet to be checked. */
async function aWalker() {
  const phone = await aDevice();
  const health = createFakeHealthStore({
    data: { steps: morningSteps(5200) },
    permitted: ['steps'],
  });
  const triggerId = await createTrigger(phone, { condition: STEPS, cardId: null });
  await phone.sync.now();
  return { phone, health, triggerId };
}

const isOn = async (device) => (await rowsOf(device, 'triggers'))[0].isEnabled;
const needsOf = async (device) => Object.values((await device.read(healthStatus())).needs);

describe('how often a trigger fires', () => {
  test('once a day, also across a restart', async () => {
    const { phone, health } = await aWalker();
    const first = await check(phone, health);

    const second = await check(await restart(phone), health);

    expect([first, second]).toEqual([['stepsGoal'], []]);
  });

  test('once when two checks run together', async () => {
    const { phone, health } = await aWalker();

    const prompts = await Promise.all([check(phone, health), check(phone, health)]);

    expect(prompts.flat()).toEqual(['stepsGoal']);
  });

  test("again after the user's midnight, though it is the same day in UTC", async () => {
    const { phone, health } = await aWalker();
    await check(phone, health);
    health.data.steps = [
      { start: '2027-03-11T23:00:00.000Z', end: '2027-03-11T23:40:00.000Z', amount: 5200 },
    ];

    await advance(hours(14) + minutes(45));

    expect(await check(phone, health)).toEqual(['stepsGoal']);
  });

  test('not on a second device once the first has fired it', async () => {
    const { phone, health } = await aWalker();
    await check(phone, health);
    await phone.sync.now();

    expect(await check(await anotherDeviceOf(phone), health)).toEqual([]);
  });

  test.each([
    [119, []],
    [120, ['hrAbove']],
  ])('a heart rate, %i minutes and a restart after it fired, prompts %j', async (gap, expected) => {
    const phone = await aDevice();
    const heartRate = Array.from({ length: 140 }, (_, minute) => ({
      at: new Date(Date.parse('2027-03-11T08:45Z') + minutes(minute)).toISOString(),
      bpm: 120,
    }));
    const health = createFakeHealthStore({ data: { heartRate }, permitted: ['heartRate'] });
    const condition = { type: 'hrAbove', bpm: 100, durationMin: 10 };
    await createTrigger(phone, { condition, cardId: null });
    await check(phone, health);
    await phone.sync.now();

    await advance(minutes(gap));

    expect(await check(await restart(phone), health)).toEqual(expected);
  });
});

describe('what is read', () => {
  test('nothing until a health trigger exists', async () => {
    const health = createFakeHealthStore({ permitted: ['steps'] });

    await check(await aDevice(), health);

    expect(health.reads).toEqual([]);
  });

  test('nothing without permission', async () => {
    const { phone, health } = await aWalker();
    health.permitted.clear();

    await check(phone, health);

    expect(health.reads).toEqual([]);
  });

  test('nothing for a trigger that is off', async () => {
    const { phone, health, triggerId } = await aWalker();
    health.hidesDenial = true;
    await setTriggerEnabled(phone, triggerId, false);

    await check(phone, health);

    expect(health.reads).toEqual([]);
  });

  test("only the trigger's own data type", async () => {
    const { phone, health } = await aWalker();
    health.permitted.add('sleep');

    await check(phone, health);

    expect(health.reads).toEqual(['steps']);
  });
});

describe('access', () => {
  test('revoking it turns the trigger off and says why', async () => {
    const { phone, health } = await aWalker();
    health.permitted.clear();

    await check(phone, health);

    expect([await isOn(phone), await needsOf(phone)]).toEqual([false, ['permission']]);
  });

  test('a store that hides a denial leaves the trigger on, and points to its settings', async () => {
    const { phone, health } = await aWalker();
    Object.assign(health, { hidesDenial: true, data: {} });

    await check(phone, health);

    expect([await isOn(phone), await needsOf(phone)]).toEqual([true, ['settings']]);
  });

  test.each([
    ['access', () => createFakeHealthStore()],
    ['the store installed', () => Object.assign(createFakeHealthStore(), { isInstalled: false })],
    ['any store', () => null],
  ])('a second device without %s leaves the trigger on', async (_, aStore) => {
    const { phone } = await aWalker();
    const tablet = await anotherDeviceOf(phone);

    await check(tablet, aStore());
    await syncAll(tablet, phone);

    expect(await isOn(phone)).toBe(true);
  });

  test('revoking it on a new phone that has fired the trigger turns it off', async () => {
    const { phone, health } = await aWalker();
    const newPhone = await anotherDeviceOf(phone);
    await check(newPhone, health);
    health.permitted.clear();

    await check(newPhone, health);

    expect(await isOn(newPhone)).toBe(false);
  });

  test('a locked phone skips the check, and the next one fires', async () => {
    const { phone, health } = await aWalker();
    health.failure = new HealthStoreLockedError();
    const whileLocked = await check(phone, health);

    health.failure = undefined;

    expect([whileLocked, await check(phone, health)]).toEqual([[], ['stepsGoal']]);
  });
});

describe('deleting a trigger', () => {
  test('deletes its events', async () => {
    const { phone, health, triggerId } = await aWalker();
    await check(phone, health);

    await deleteTrigger(phone, triggerId);
    await phone.sync.now();

    expect(await rowsOf(phone, 'trigger_events')).toEqual([]);
  });

  test('and undoing that does not prompt again that day', async () => {
    const { phone, health, triggerId } = await aWalker();
    await check(phone, health);
    const [trigger] = await rowsOf(phone, 'triggers');
    await deleteTrigger(phone, triggerId);

    await createTrigger(phone, trigger);

    expect(await check(phone, health)).toEqual([]);
  });

  test('while an offline phone fires it leaves no event and no refusal', async () => {
    const { phone, health, triggerId } = await aWalker();
    const web = await anotherDeviceOf(phone);
    await goOffline(phone);
    await deleteTrigger(web, triggerId);
    await web.sync.now();
    await check(phone, health);

    await goOnline(phone);

    expect(await rowsOf(phone, 'trigger_events')).toEqual([]);
    expect(await phone.read(refusedChanges())).toEqual([]);
  });
});

test('a ninth time of day is refused', async () => {
  const phone = await aDevice();
  const trigger = { condition: { type: 'timeOfDay', time: '09:00', weekdays: [1] }, cardId: null };
  for (let count = 0; count < 8; count++) await createTrigger(phone, trigger);

  await expect(createTrigger(phone, trigger)).rejects.toThrow(
    'You can have 8 time of day triggers',
  );
});
