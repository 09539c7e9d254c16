import { minutes, seconds } from '@focus/server/test/test-clock';
import { expect, test } from 'vitest';

import { addEntry, changeCount, editCard, startFocus, stopTimer } from '../../src/index.ts';
import { pullOnce } from '../../src/sync/pull.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const { aDevice, anotherDeviceOf, advance, restart } = await worldForFile();

const anEntry = (device, projectId) =>
  addEntry(device, { projectId, task: 'Call', start: device.now(), durationSec: 600 });

test('a push whose reply is lost is tried again by itself, and makes one session', async () => {
  const phone = await aDevice();
  const { projectId } = await aBoardWithCard(phone);
  await phone.sync.now();
  phone.adapters.network.loseNextReply('/api/sync/push');

  await anEntry(phone, projectId);

  await expect.poll(() => phone.read(changeCount('unsent'))).toBe(0);
  expect(await rowsOf(await anotherDeviceOf(phone), 'sessions')).toHaveLength(1);
});

test('time recorded offline survives a restart and is uploaded once', async () => {
  const phone = await aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await goOffline(phone);
  await startFocus(phone, cardId);
  await advance(seconds(300));
  await stopTimer(phone);

  const restarted = await restart(phone);
  await goOnline(restarted);

  expect(await rowsOf(restarted, 'sessions')).toMatchObject([{ durationSec: 300 }]);
  expect(await rowsOf(await anotherDeviceOf(restarted), 'sessions')).toMatchObject([
    { durationSec: 300 },
  ]);
});

test('a pull that comes before the push keeps a board, card and session made offline', async () => {
  const phone = await aDevice();
  await phone.sync.stop();
  await anEntry(phone, (await aBoardWithCard(phone)).projectId);

  await pullOnce({ ...phone, signal: new AbortController().signal });
  const keptAfterPull = await countsOn(phone);
  phone.sync.start();
  await phone.sync.now();

  expect(keptAfterPull).toEqual([1, 1, 1]);
  expect(await countsOn(await anotherDeviceOf(phone))).toEqual([1, 1, 1]);
});

function countsOn(device) {
  return Promise.all(
    ['boards', 'cards', 'sessions'].map(async (table) => (await rowsOf(device, table)).length),
  );
}

test('an unreachable server shows as offline, with the number of unsent changes', async () => {
  const phone = await aDevice();
  await goOffline(phone);

  await aBoardWithCard(phone);

  await expect.poll(() => phone.state.getState().connection).toBe('offline');
  expect(await phone.read(changeCount('unsent'))).toBe(2);
});

test('an expired access token is renewed without the user', async () => {
  const phone = await aDevice();
  await goOffline(phone);
  await aBoardWithCard(phone);
  await advance(minutes(60));

  await goOnline(phone);

  expect(await phone.read(changeCount('unsent'))).toBe(0);
});

test('an invalid edit is neither shown nor queued', async () => {
  const phone = await aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await goOffline(phone);

  await expect(editCard(phone, cardId, { title: '' })).rejects.toThrow('Enter a title');

  expect(await rowsOf(phone, 'cards')).toMatchObject([{ title: 'Checkout flow' }]);
  expect(await phone.read(changeCount('unsent'))).toBe(0);
});

test('a change that the server cannot read stays queued, and asks for an update', async () => {
  const phone = await aDevice();
  await goOffline(phone);
  await aBoardWithCard(phone);
  await Promise.allSettled([phone.sync.now()]);
  await phone.adapters.database.all(
    `update outbox set json = json_set(json, '$.schemaVersion', 0)`,
    [],
  );

  await expect(goOnline(phone)).rejects.toThrow('Update the app');

  expect(phone.state.getState().connection).toBe('updateNeeded');
  expect(await phone.read(changeCount('unsent'))).toBe(2);
});
