import { tableNames, tables } from '@focus/domain';
import { expect, vi } from 'vitest';

import { accountOf, rowsOf } from './test-device.ts';

async function byTable(read) {
  const rows = {};
  for (const table of tableNames) rows[table] = await read(table).orderBy('id').execute();
  return rows;
}

/** Every synced row that one of these people may read, straight from the server's tables. */
export async function rowsOnServer(db, userIds: string[]) {
  const readers = db.selectFrom('scope_readers').select('scope').where('userId', 'in', userIds);
  const scopes = (await readers.execute()).map(({ scope }) => scope);

  return byTable((table) =>
    db
      .selectFrom(table)
      .select(tables[table].fields)
      .where((row) => row('scope', '=', row.fn.any(row.val(scopes)))),
  );
}

export const rowsOnDevice = (device) =>
  byTable((table) => device.store.db.selectFrom(table).select(tables[table].fields));

/** All that the device still holds apart from the server's rows. */
export async function pendingOn(device) {
  return [
    ...(await rowsOf(device, 'outbox')).filter(({ status }) => status === 'unsent'),
    ...(await rowsOf(device, 'pending_writes')),
    ...(await rowsOf(device, 'server_rows')),
    ...(await rowsOf(device, 'guesses')),
  ];
}

/** Each device has exactly the rows that its person may read, and nothing left to send. */
export async function expectAgreement(db, devices) {
  for (const [userId, own] of Map.groupBy(devices, (device) => accountOf(device).userId)) {
    const expected = await rowsOnServer(db, [userId]);

    for (const device of own) {
      expect(await pendingOn(device)).toEqual([]);
      expect(await rowsOnDevice(device)).toEqual(expected);
    }
  }
}

/** The devices must get there by themselves, which takes them a retry or a few. */
export const expectAgreementSoon = (db, devices) =>
  vi.waitFor(() => expectAgreement(db, devices), { timeout: 40_000, interval: 100 });
