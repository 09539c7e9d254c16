import { hours, minutes } from '@focus/server/test/test-clock';
import { expect, test } from 'vitest';

import { editCard, startFocus, stopTimer } from '../../src/index.ts';
import { expectAgreementSoon, pendingOn } from '../agreement.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, rowsOf } from '../test-device.ts';
import { anEntry } from '../time/builders.ts';
import { worldForFile } from '../world-for-file.ts';

const world = await worldForFile();
const { db } = world.server.services;

/** Fails the statements that `isFailing` picks. The function returned ends that. */
function breakDisk({ adapters: { database, reportedErrors } }, isFailing) {
  const { all } = database;
  const failure = new Error('disk I/O error');
  database.all = (sql, values) => (isFailing(sql) ? Promise.reject(failure) : all(sql, values));

  return function mend() {
    database.all = all;
    reportedErrors.push(...reportedErrors.splice(0).filter((error) => error !== failure));
  };
}

async function aDeviceWithBoard(options?) {
  const device = await world.aDevice(options);
  const board = await aBoardWithCard(device);
  await device.sync.now();
  return { device, ...board };
}

test('an action that fails at any statement says so, and leaves nothing behind', async () => {
  const { device, ...board } = await aDeviceWithBoard();
  await device.sync.stop();

  let failedSql;
  for (let place = 1; failedSql !== 'commit'; place++) {
    let count = 0;
    const mend = breakDisk(device, (sql) => ++count === place && (failedSql = sql));
    await expect(anEntry(device, board)).rejects.toThrow('disk I/O error');
    mend();

    expect([await rowsOf(device, 'sessions'), await pendingOn(device)]).toEqual([[], []]);
  }
});

test('a full disk is named as the cause, and the edit saves once there is room', async () => {
  const { device, cardId } = await aDeviceWithBoard();
  const { database } = device.adapters;
  const description = 'A long brief. '.repeat(700);

  await database.all('pragma max_page_count = 1', []);
  await expect(editCard(device, cardId, { description })).rejects.toThrow('disk is full');
  await database.all('pragma max_page_count = 100000', []);
  await editCard(device, cardId, { description });

  await expectAgreementSoon(db, [device]);
  expect(await rowsOf(device, 'cards')).toMatchObject([{ description }]);
});

test('a page that cannot be stored shows no part of itself, and is fetched again', async () => {
  const { device: laptop, ...board } = await aDeviceWithBoard();
  const phone = await world.anotherDeviceOf(laptop);

  const mend = breakDisk(phone, (sql) => sql.includes('into "cursors"'));
  await anEntry(laptop, board);
  await expect.poll(() => phone.adapters.reportedErrors).not.toEqual([]);
  const shownMeanwhile = await rowsOf(phone, 'sessions');
  mend();

  expect(shownMeanwhile).toEqual([]);
  await expect.poll(() => rowsOf(phone, 'sessions')).toMatchObject([{ durationSec: 3600 }]);
});

test('an answer that cannot be stored is asked for again, and doubles nothing', async () => {
  const { device, ...board } = await aDeviceWithBoard();

  const mend = breakDisk(device, (sql) => sql.includes('update "outbox"'));
  await anEntry(device, board);
  await expect.poll(() => device.adapters.reportedErrors).not.toEqual([]);
  mend();

  await expectAgreementSoon(db, [device]);
  expect(await rowsOf(device, 'sessions')).toHaveLength(1);
});

test('a timed session that cannot be stored offline appears once it can', async () => {
  const { device, cardId } = await aDeviceWithBoard();
  await goOffline(device);
  await startFocus(device, cardId);
  await world.advance(minutes(10));

  const mend = breakDisk(device, (sql) => sql.includes('into "sessions"'));
  await expect(stopTimer(device)).rejects.toThrow('disk I/O error');
  mend();

  await expect.poll(() => rowsOf(device, 'sessions')).toMatchObject([{ durationSec: 600 }]);
});

test('a clock correction that cannot be stored is stored at the next sync', async () => {
  let errorMs = 0;
  const device = await world.aDevice({ clock: { now: () => world.server.clock.now() + errorMs } });

  const mend = breakDisk(device, (sql) => sql.includes('into "device_values"'));
  errorMs = hours(3);
  await expect(device.sync.now()).rejects.toThrow('disk I/O error');
  mend();
  await goOffline(device);

  expect((await world.restart(device)).now()).toBe('2027-03-11T09:00:00.000Z');
});
