import { describe, expect, test } from 'vitest';

import { isConditionMet } from '../../src/triggers/evaluate-condition.ts';
import { createFakeHealthStore } from './fake-health-store.ts';

/** A time in Berlin on a day of March 2027. Today is the 20th. */
const at = (time: string, day = 20) =>
  new Date(`2027-03-${String(day).padStart(2, '0')}T${time}+01:00`).toISOString();
const span = (from: string, to: string) => ({ start: at(from), end: at(to) });
const amountIn = (from: string, to: string, amount: number) => ({ ...span(from, to), amount });

function isMet(condition, data, { now = '12:00', createdAt = at('09:00', 1) } = {}) {
  return isConditionMet(
    createFakeHealthStore({ data }),
    { condition, createdAt },
    { now: at(now), timeZone: 'Europe/Berlin' },
  );
}

test.each([
  { type: 'wake' },
  { type: 'sleepGoal', sleepHours: 8 },
  { type: 'stepsGoal', steps: 5000 },
  { type: 'distanceGoal', distanceKm: 5 },
  { type: 'caloriesGoal', activeKcal: 400 },
  { type: 'sedentary', sitMin: 60 },
  { type: 'workoutEnd' },
  { type: 'hrAbove', bpm: 100, durationMin: 10 },
  { type: 'hrBelow', bpm: 70, durationMin: 10 },
  { type: 'restingHrHigh' },
  { type: 'mindful', mindfulMin: 5 },
])('$type is not met with no data', async (condition) => {
  expect(await isMet(condition, {})).toBe(false);
});

describe.each([
  ['stepsGoal', 'steps', 5000, 4999],
  ['distanceGoal', 'distanceKm', 2.5, 2.49],
  ['caloriesGoal', 'activeKcal', 400, 399.9],
])('%s', (type, name, goal, justUnder) => {
  const condition = { type, [name]: goal };

  test('is met at the goal', async () => {
    expect(await isMet(condition, { [name]: [amountIn('00:10', '00:50', goal)] })).toBe(true);
  });

  test('is not met just under it', async () => {
    expect(await isMet(condition, { [name]: [amountIn('08:00', '09:00', justUnder)] })).toBe(false);
  });

  test('leaves out yesterday', async () => {
    const lastNight = { start: at('23:00', 19), end: at('23:50', 19), amount: goal };

    expect(await isMet(condition, { [name]: [lastNight] })).toBe(false);
  });
});

describe('sitting for 60 minutes', () => {
  const condition = { type: 'sedentary', sitMin: 60 };
  const earlyWalk = amountIn('06:00', '06:30', 2000);

  test.each([
    [99, true],
    [100, false],
  ])('with %i steps in that hour is %s', async (count, expected) => {
    const steps = [earlyWalk, amountIn('11:00', '11:10', count)];

    expect(await isMet(condition, { steps })).toBe(expected);
  });

  test('needs some steps earlier that day', async () => {
    expect(await isMet(condition, { steps: [amountIn('11:30', '11:31', 20)] })).toBe(false);
  });

  test.each([
    ['07:59', false],
    ['08:00', true],
    ['19:59', true],
    ['20:00', false],
  ])('at %s is %s', async (now, expected) => {
    expect(await isMet(condition, { steps: [earlyWalk] }, { now })).toBe(expected);
  });
});

describe.each([
  ['wake', 'sleep'],
  ['workoutEnd', 'workout'],
])('%s at 07:00', (type, dataType) => {
  const data = { [dataType]: [span('06:00', '07:00')] };

  test.each([
    ['06:59', false],
    ['07:00', true],
    ['10:00', true],
    ['10:01', false],
  ])('checked at %s is %s', async (now, expected) => {
    expect(await isMet({ type }, data, { now })).toBe(expected);
  });

  test('is not met for a trigger made afterwards', async () => {
    expect(await isMet({ type }, data, { now: '07:30', createdAt: at('07:01') })).toBe(false);
  });

  test('is not met while a later span goes on', async () => {
    const spans = [span('06:00', '07:00'), span('07:00', '08:00')];

    expect(await isMet({ type }, { [dataType]: spans }, { now: '07:30' })).toBe(false);
  });
});

describe('a sleep goal of 7.5 hours', () => {
  const condition = { type: 'sleepGoal', sleepHours: 7.5 };
  const from23To = (time: string) => ({ start: at('23:00', 19), end: at(time) });

  test.each([
    ['06:30', true],
    ['06:29', false],
  ])('asleep from 23:00 to %s is %s', async (time, expected) => {
    expect(await isMet(condition, { sleep: [from23To(time)] })).toBe(expected);
  });

  test('adds up a broken night', async () => {
    const sleep = [span('04:00', '07:30'), from23To('03:00')];

    expect(await isMet(condition, { sleep })).toBe(true);
  });

  test('counts once what two devices both recorded', async () => {
    const sleep = [from23To('05:00'), span('00:00', '06:00'), span('01:00', '02:00')];

    expect(await isMet(condition, { sleep })).toBe(false);
  });

  test('leaves out the night before', async () => {
    const sleep = [{ start: at('23:00', 18), end: at('08:00', 19) }, from23To('03:00')];

    expect(await isMet(condition, { sleep })).toBe(false);
  });
});

test.each([
  ['10:04', true],
  ['10:03:59', false],
])('10 mindful minutes, with 6 and then some from 10:00 to %s, is %s', async (end, expected) => {
  const mindfulness = [span('07:00', '07:06'), span('10:00', end)];

  expect(await isMet({ type: 'mindful', mindfulMin: 10 }, { mindfulness })).toBe(expected);
});

describe.each([
  ['hrAbove', 100, 101],
  ['hrBelow', 70, 69],
])('%s %i for 10 minutes', (type, bpm, beyond) => {
  const isMetBy = (bpmByTime) =>
    isMet(
      { type, bpm, durationMin: 10 },
      { heartRate: Object.entries(bpmByTime).map(([time, bpm]) => ({ at: at(time), bpm })) },
    );

  test('is met when every sample in the window is beyond it', async () => {
    expect(await isMetBy({ '11:49': bpm, '11:51': beyond, '11:58': beyond })).toBe(true);
  });

  test('is not met when one sample is at it', async () => {
    expect(await isMetBy({ '11:51': beyond, '11:54': bpm, '11:58': beyond })).toBe(false);
  });

  test('needs a sample in the first half', async () => {
    expect(await isMetBy({ '11:56': beyond, '11:58': beyond })).toBe(false);
  });

  test('needs a sample in the second half', async () => {
    expect(await isMetBy({ '11:51': beyond, '11:54': beyond })).toBe(false);
  });
});

describe('a high resting rate', () => {
  const on = (day: number, bpm: number, time = '08:00') => ({ at: at(time, day), bpm });
  const isMetBy = (restingHeartRate) => isMet({ type: 'restingHrHigh' }, { restingHeartRate });

  test.each([
    [66, true],
    [65, false],
  ])('at %i against a median of 60 is %s', async (bpm, expected) => {
    expect(await isMetBy([on(17, 100), on(18, 58), on(19, 60), on(20, bpm)])).toBe(expected);
  });

  test.each([
    [66, true],
    [65, false],
  ])('at %i against days of 56 and 64 is %s', async (bpm, expected) => {
    expect(await isMetBy([on(18, 56), on(19, 64), on(20, bpm)])).toBe(expected);
  });

  test('looks back 14 days and no further', async () => {
    expect(await isMetBy([on(5, 90), on(6, 60), on(20, 66)])).toBe(true);
  });

  test("goes by today's last estimate", async () => {
    expect(await isMetBy([on(19, 60), on(20, 61, '11:00'), on(20, 70, '07:00')])).toBe(false);
  });

  test('needs a value today', async () => {
    expect(await isMetBy([on(17, 60), on(18, 60), on(19, 90)])).toBe(false);
  });

  test('needs an earlier day to compare with', async () => {
    expect(await isMetBy([on(20, 90)])).toBe(false);
  });
});
