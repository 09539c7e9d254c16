import { runStateAt } from '@focus/domain';
import { hours, minutes, seconds } from '@focus/server/test/test-clock';
import { expect, test } from 'vitest';

import {
  createDraft,
  deleteEntry,
  editEntry,
  pauseTimer,
  resumeTimer,
  startFocus,
  startNextFocus,
  stopTimer,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { aBusiness, issue } from '../invoices/builders.ts';
import { goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { durationsEverywhere } from './durations.ts';

const { server, aDevice, anotherDeviceOf, advance, restart } = await worldForFile();

/** A 25-minute focus that has just started, on a phone, with the web client open too. */
async function aFocus() {
  const phone = await aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await startFocus(phone, cardId);
  await phone.sync.now();
  return { phone, web: await anotherDeviceOf(phone), cardId };
}

test('a device that sleeps through the focus records only the focus', async () => {
  const { phone } = await aFocus();
  await goOffline(phone);

  await advance(hours(8));

  expect(await rowsOf(phone, 'sessions')).toMatchObject([
    { start: '2027-03-11T09:00:00.000Z', durationSec: 1500 },
  ]);
});

test('the server writes the session at the end of the focus with no word from a device', async () => {
  const { phone, web } = await aFocus();
  await Promise.all([goOffline(phone), goOffline(web)]);

  await advance(minutes(25));

  expect(await rowsOf(await anotherDeviceOf(phone), 'card_totals')).toMatchObject([
    { totalSec: 1500 },
  ]);
});

test('a pause is not counted as work', async () => {
  const { phone, web } = await aFocus();
  await advance(minutes(10));
  await pauseTimer(phone);
  await advance(hours(8));
  await resumeTimer(phone);

  await advance(minutes(15));

  expect(await durationsEverywhere(phone, web)).toEqual([[1500], [1500]]);
});

test('an app that is killed and reopened shows the true time left', async () => {
  const { phone } = await aFocus();
  await advance(minutes(10));
  await phone.close();
  await server.advance(minutes(2));

  const reopened = await restart(phone);

  expect(reopened.timer.view.getState().state.remainingMs).toBe(minutes(13));
});

test('of two stops the earlier counts, whichever syncs last', async () => {
  const { phone, web } = await aFocus();
  await goOffline(phone);
  await advance(minutes(10));
  await stopTimer(web);
  await advance(minutes(10));
  await stopTimer(phone);

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[600], [600]]);
});

test('a pause that arrives late corrects the session', async () => {
  const { phone, web } = await aFocus();
  await goOffline(phone);
  await advance(minutes(10));
  await pauseTimer(phone);
  await advance(minutes(30));
  await stopTimer(phone);

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[600], [600]]);
});

test('a stop that arrives late can take the session back altogether', async () => {
  const { phone, web } = await aFocus();
  await goOffline(phone);
  await advance(seconds(30));
  await stopTimer(phone);
  await advance(minutes(30));

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[], []]);
});

test.each([
  [59, []],
  [60, [60]],
])('a stop at %i seconds records %j', async (elapsedSec, durations) => {
  const { phone, web } = await aFocus();
  await advance(seconds(elapsedSec));

  await stopTimer(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([durations, durations]);
});

test('a late stop leaves a session alone once a person has edited it', async () => {
  const { phone, web } = await aFocus();
  await goOffline(phone);
  await advance(minutes(10));
  await stopTimer(phone);
  await advance(minutes(20));
  await editEntry(web, web.timer.view.getState().log.run.id, { durationSec: 1200 });
  await web.sync.now();

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[1200], [1200]]);
});

test('a late stop leaves a session alone once it is billed', async () => {
  const { device: phone, cardId, clientId } = await aBusiness(await aDevice());
  await startFocus(phone, cardId);
  await goOffline(phone);
  await advance(minutes(10));
  await stopTimer(phone);
  await advance(minutes(20));
  const web = await anotherDeviceOf(phone);
  await issue(web, await createDraft(web, clientId));

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[1500], [1500]]);
});

test('a session can be edited before the server has written it', async () => {
  const { phone, web } = await aFocus();
  server.clock.set(server.clock.now() + minutes(25));
  await phone.wake();

  await editEntry(phone, phone.timer.view.getState().log.run.id, { durationSec: 1800 });

  expect(await durationsEverywhere(phone, web)).toEqual([[1800], [1800]]);
});

test('a session deleted offline does not come back', async () => {
  const { phone, web, cardId } = await aFocus();
  await goOffline(phone);
  await advance(minutes(26));
  await deleteEntry(phone, phone.timer.view.getState().log.run.id);
  await startFocus(phone, cardId);

  await goOnline(phone);

  expect(await durationsEverywhere(phone, web)).toEqual([[], []]);
});

test('a start ends the previous run at that moment', async () => {
  const { phone, web, cardId } = await aFocus();
  await advance(minutes(10));

  await startFocus(web, cardId);

  expect(await durationsEverywhere(web, phone)).toEqual([[600], [600]]);
});

test('skipping the break twice in a hurry starts one next cycle', async () => {
  const { phone } = await aFocus();
  await advance(minutes(26));

  await Promise.all([startNextFocus(phone), startNextFocus(phone)]);

  expect(phone.timer.view.getState()).toMatchObject({
    log: { run: { cycle: 2 } },
    state: { phase: 'focus' },
  });
});

test('a resume in the same instant as the pause still resumes', async () => {
  const { phone } = await aFocus();
  await pauseTimer(phone);

  await resumeTimer(phone);

  expect(runStateAt(phone.timer.view.getState().log, phone.now()).status).toBe('running');
});
