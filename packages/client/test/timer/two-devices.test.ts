import { hours, minutes, seconds } from '@focus/server/test/test-clock';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  endStopwatch,
  overrunStopwatch,
  pauseTimer,
  resumeTimer,
  startFocus,
  startNextFocus,
  startStopwatch,
  stopTimer,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, goOnline, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { durationsEverywhere, durationsOn } from './durations.ts';

const { aDevice, anotherDeviceOf, advance, closeDevices } = await worldForFile();

async function aRunOnThePhone(start = startFocus) {
  const phone = await aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await start(phone, cardId);
  await phone.sync.now();
  return { phone, web: await anotherDeviceOf(phone), cardId, runId: timerOn(phone).log.run.id };
}

const timerOn = (device) => device.timer.view.getState();

describe('a run on the phone', () => {
  test('shows on a web client that signs in', async () => {
    const { web, runId } = await aRunOnThePhone();

    expect(timerOn(web)).toMatchObject({
      log: { run: { id: runId } },
      state: { status: 'running' },
    });
  });

  test('stops when the web client stops it', async () => {
    const { phone, web } = await aRunOnThePhone();

    await stopTimer(web);

    await expect.poll(() => timerOn(phone).state.status).toBe('stopped');
  });
});

describe('a stopwatch that was left running from 09:00 to 21:00', () => {
  async function anOverrun() {
    const run = await aRunOnThePhone(startStopwatch);
    await advance(hours(12));
    await syncAll(run.phone, run.web);
    return run;
  }

  test('records 8 hours meanwhile', async () => {
    const { phone, web } = await anOverrun();

    expect(await durationsEverywhere(phone, web)).toEqual([[28_800], [28_800]]);
  });

  test('is still asked about after another run has started', async () => {
    const { phone, cardId, runId } = await anOverrun();

    await startFocus(phone, cardId);

    expect(await phone.read(overrunStopwatch())).toMatchObject({ run: { id: runId } });
  });

  test('is not asked about on any device once its 8 hours are confirmed', async () => {
    const { phone, web, runId } = await anOverrun();

    await endStopwatch(phone, runId, '2027-03-11T17:00:00.000Z');
    await syncAll(phone, web);

    expect(await web.read(overrunStopwatch())).toBeNull();
  });

  test.each([
    ['11:00', 7200],
    ['19:00', 36_000],
  ])('records up to a real end of %s', async (time, durationSec) => {
    const { phone, web, runId } = await anOverrun();

    await endStopwatch(phone, runId, `2027-03-11T${time}:00.000Z`);

    expect(await durationsEverywhere(phone, web)).toEqual([[durationSec], [durationSec]]);
  });

  test('shows its real end at once, offline', async () => {
    const { phone, runId } = await anOverrun();
    await goOffline(phone);

    await endStopwatch(phone, runId, '2027-03-11T19:00:00.000Z');

    expect(await durationsOn(phone)).toEqual([36_000]);
  });

  test('keeps a real end that was given before the server had heard of the run', async () => {
    const phone = await aDevice();
    const { cardId } = await aBoardWithCard(phone);
    await goOffline(phone);
    await startStopwatch(phone, cardId);
    await advance(hours(12));
    await endStopwatch(phone, timerOn(phone).log.run.id, '2027-03-11T19:00:00.000Z');

    await goOnline(phone);

    expect(await durationsOn(await anotherDeviceOf(phone))).toEqual([36_000]);
  });

  test.each([
    ['phone', 'web'],
    ['web', 'phone'],
  ])(
    'ends where an unseen next run starts, when the %s syncs before the %s',
    async (first, second) => {
      const run = await anOverrun();
      await Promise.all([goOffline(run.phone), goOffline(run.web)]);
      await startFocus(run.web, run.cardId);
      await advance(hours(1));
      await endStopwatch(run.phone, run.runId, '2027-03-11T22:00:00.000Z');

      await goOnline(run[first]);
      await goOnline(run[second]);

      expect(await durationsEverywhere(run.phone)).toEqual([[43_200, 1500]]);
    },
  );
});

describe('whatever two offline devices do, and whichever reaches the server first', () => {
  const aHistory = fc.array(
    fc.record({
      afterMs: fc.integer({ min: 1, max: 900 }).map(seconds),
      on: fc.constantFrom('phone', 'web'),
      act: fc.constantFrom(pauseTimer, resumeTimer, stopTimer, startFocus, startNextFocus),
    }),
    { minLength: 4, maxLength: 10 },
  );
  const outcomes = [];

  async function play(history, order) {
    const run = await aRunOnThePhone();
    await Promise.all([goOffline(run.phone), goOffline(run.web)]);
    for (const { afterMs, on, act } of history) {
      await advance(afterMs);
      await act(run[on], run.cardId);
    }
    for (const name of order) await stopTimer(run[name]);

    for (const name of order) {
      await goOnline(run[name]);
      await advance(minutes(30));
    }
    const [durations] = await durationsEverywhere(run.phone, run.web);
    await closeDevices();
    return durations;
  }

  beforeAll(async () => {
    for (const history of await fc.sample(aHistory, { seed: 4, numRuns: 8 })) {
      outcomes.push({
        passedSec: history.reduce((sum, { afterMs }) => sum + afterMs / 1000, 0),
        phoneFirst: await play(history, ['phone', 'web']),
        webFirst: await play(history, ['web', 'phone']),
      });
    }
  }, 120_000);

  test('the sessions are the same', () => {
    for (const { phoneFirst, webFirst } of outcomes) expect(phoneFirst).toEqual(webFirst);
  });

  test('the longest session is one whole focus', () => {
    expect(Math.max(...outcomes.flatMap(({ phoneFirst }) => phoneFirst))).toBe(1500);
  });

  test('the total never exceeds the time that passed', () => {
    for (const { phoneFirst, passedSec } of outcomes) {
      expect(phoneFirst.reduce((sum, sec) => sum + sec, 0)).toBeLessThanOrEqual(passedSec);
    }
  });
});
