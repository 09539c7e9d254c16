import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addMs,
  nameCoTimers,
  planJoining,
  runStateAt,
  sessionOf,
  STOPWATCH_PLAN,
  stopwatchSecUntil,
  timingOf,
} from '../../src/index.ts';
import { aRun, at, end, pause, resume, stop } from './builders.ts';

describe('a run', () => {
  test.each([
    [3, 'shortBreak'],
    [4, 'longBreak'],
    [8, 'longBreak'],
  ])('cycle %i is followed by a %s', (cycle, phase) => {
    expect(runStateAt(aRun([], { cycle }), at('09:26')).phase).toBe(phase);
  });

  test.each([
    ['09:30', 'finished'],
    ['10:29', 'finished'],
    ['10:30', 'stopped'],
  ])('waits for an hour after its break: at %s it is %s', (time, status) => {
    expect(runStateAt(aRun(), at(time)).status).toBe(status);
  });

  test('that is paused for 24 hours ends at its pause', () => {
    expect(sessionOf(aRun([pause('09:10')]), '2027-03-12T09:10:00.000Z').durationSec).toBe(600);
  });

  test('stays stopped after a later resume', () => {
    expect(sessionOf(aRun([stop('09:10'), resume('09:11')]), at('10:00')).durationSec).toBe(600);
  });
});

describe('any actions on a run', () => {
  const someActions = fc.array(
    fc.record({
      kind: fc.constantFrom('pause', 'resume', 'resume', 'stop', 'end'),
      at: fc.integer({ min: -2, max: 40 }).map((minute) => addMs(at('09:00'), minute * 60_000)),
    }),
    { maxLength: 8 },
  );
  const secOf = (actions, run?) =>
    sessionOf(aRun(actions, run), '2027-04-01T00:00:00.000Z')?.durationSec ?? 0;
  const check = (property) => fc.assert(property, { seed: 4, numRuns: 1000 });

  test('give the same session in every order', async () => {
    const twoOrders = someActions.chain((actions) =>
      fc.tuple(fc.constant(actions), fc.shuffledSubarray(actions, { minLength: actions.length })),
    );

    await check(fc.property(twoOrders, ([one, other]) => secOf(one) === secOf(other)));
  });

  test('never record more than the focus', async () => {
    await check(fc.property(someActions, (actions) => secOf(actions) <= 1500));
  });

  test('never carry a stopwatch past the start of the next run', async () => {
    const run = { ...STOPWATCH_PLAN, nextStartedAt: at('09:20') };

    await check(fc.property(someActions, (actions) => secOf(actions, run) <= 1200));
  });
});

describe('a stopwatch', () => {
  const aStopwatch = (actions = [], run = {}) => aRun(actions, { ...STOPWATCH_PLAN, ...run });

  test('that is forgotten records 8 hours', () => {
    expect(sessionOf(aStopwatch(), at('23:00')).durationSec).toBe(28_800);
  });

  test('records up to its real end, without its pauses', () => {
    const run = aStopwatch([pause('12:00'), resume('13:00'), end('20:00')]);

    expect(sessionOf(run, at('23:00')).durationSec).toBe(36_000);
  });

  test.each([
    ['23:30', 'Choose a time that has passed'],
    ['21:00', 'Choose a time before your next timer started'],
    ['08:00', 'Choose a time at least a minute after it started'],
  ])('cannot end at %s', (time, message) => {
    const run = aStopwatch([], { nextStartedAt: at('20:00') });

    expect(() => stopwatchSecUntil(run, at(time), at('23:00'))).toThrow(message);
  });
});

describe('joining', () => {
  const timingAt = (log, time) => timingOf(log.run, runStateAt(log, at(time)));

  test("takes the time that the teammate has left, and their cycle's break", () => {
    const timing = timingAt(aRun([pause('09:05'), resume('09:07')], { cycle: 4 }), '09:07');

    expect(planJoining([timing], at('09:20'))).toMatchObject({
      focusSec: 420,
      breakSec: 900,
      cycle: 4,
    });
  });

  test.each(['09:24:30', '09:27'])('is not offered at %s, with too little focus left', (time) => {
    expect(planJoining([timingAt(aRun(), time)], at(time))).toBeUndefined();
  });

  test('a stopwatch starts a stopwatch', () => {
    const timing = timingAt(aRun([], STOPWATCH_PLAN), '09:00');

    expect(planJoining([timing], at('10:00'))).toMatchObject({
      mode: 'stopwatch',
      focusSec: 28_800,
    });
  });

  test.each([
    [['Theo Brandt'], 'Theo'],
    [['Theo Brandt', 'Ines Kaya'], 'Theo and Ines'],
    [['Theo Brandt', 'Ines Kaya', 'Jun Ray'], 'Theo and 2 others'],
  ])('%j are named as %s', (names, wording) => {
    expect(nameCoTimers(names.map((displayName) => ({ displayName })))).toBe(wording);
  });
});
