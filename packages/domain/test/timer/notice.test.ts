import { describe, expect, test } from 'vitest';

import { STOPWATCH_PLAN, timerAlarmsOf, timerNoticeOf } from '../../src/index.ts';
import { aRun, at, pause, stop } from './builders.ts';

describe('the notice', () => {
  test('of a focus has the card, the cycle and the time left', () => {
    expect(timerNoticeOf(aRun([], { cycle: 6 }), at('09:06:36'))).toMatchObject({
      title: 'Checkout flow',
      subtitle: 'Focus · Cycle 2 of 4',
      digits: '18:24',
      controls: ['stop', 'pause'],
    });
  });

  test('of a paused run stands still, and offers Resume', () => {
    expect(timerNoticeOf(aRun([pause('09:10')]), at('15:00'))).toMatchObject({
      subtitle: 'Focus · Paused at 15:00',
      controls: ['stop', 'resume'],
      following: null,
    });
  });

  test('of a break offers to skip it', () => {
    expect(timerNoticeOf(aRun([], { cycle: 4 }), at('09:26'))).toMatchObject({
      subtitle: 'Long break · Cycle 1 is next',
      digits: '14:00',
      controls: ['stop', 'pause', 'skipBreak'],
    });
  });

  test('of a focus brings along the break that follows', () => {
    expect(timerNoticeOf(aRun(), at('09:10')).following).toMatchObject({
      subtitle: 'Short break · Cycle 2 is next',
      digits: '05:00',
      following: null,
    });
  });

  test('of a stopwatch counts up', () => {
    expect(timerNoticeOf(aRun([], STOPWATCH_PLAN), at('10:02:03'))).toMatchObject({
      subtitle: 'Stopwatch',
      digits: '1:02:03',
      countsDown: false,
    });
  });

  test.each([
    ['a stop', [stop('09:10')], '09:10'],
    ['the break', [], '09:30'],
  ])('is gone after %s', (_name, actions, time) => {
    expect(timerNoticeOf(aRun(actions), at(time))).toBeNull();
  });
});

describe('the alarms', () => {
  const alarmsOf = (run, time) =>
    timerAlarmsOf(run, at(time)).map(({ title, inMs }) => [title, inMs]);

  test('of a focus are for its end and for the end of its break', () => {
    expect(alarmsOf(aRun(), '09:10')).toEqual([
      ['Focus done', 900_000],
      ['Break over', 1_200_000],
    ]);
  });

  test('of a break are for its end alone', () => {
    expect(alarmsOf(aRun(), '09:29')).toEqual([['Break over', 60_000]]);
  });

  test('of a stopwatch are for its limit', () => {
    expect(alarmsOf(aRun([], STOPWATCH_PLAN), '16:00')).toEqual([
      ['Stopwatch stopped at 8h 00m', 3_600_000],
    ]);
  });

  test('of a paused run are none', () => {
    expect(alarmsOf(aRun([pause('09:10')]), '09:11')).toEqual([]);
  });
});
