/** What the user sees is the server's row with that row's pending writes laid over it. */
import { applyPatch, type Fields, type TableName, type Write } from '@focus/domain';
import type { ExpressionOrFactory, SqlBool } from 'kysely';

import { byTable, showRows, type RowsById } from './rows.ts';
import type { DeviceTables } from './schema.ts';
import { listOf } from './sqlite.ts';
import type { StoreTransaction } from './store.ts';

export function layOver(row: Fields | undefined, write: Write): Fields | undefined {
  switch (write.op) {
    case 'create':
      return write.fields;
    case 'update':
      return row && applyPatch(row, write);
    case 'delete':
      return undefined;
  }
}

/** Takes in what the server now has for these rows. */
export async function setServerRows(tx: StoreTransaction, table: TableName, rows: RowsById) {
  if (rows.size === 0) return;

  const pending = await pendingWritesOn(tx, table, [...rows.keys()]);
  for (const rowId of new Set(pending.map((write) => write.id))) {
    const row = rows.get(rowId);
    await tx.db
      .replaceInto('server_rows')
      .values({ table, rowId, json: row ? JSON.stringify(row) : null })
      .execute();
  }

  const shown = new Map(rows);
  for (const write of pending) shown.set(write.id, layOver(shown.get(write.id), write));
  await showRows(tx, table, shown);
}

/** Takes off pending writes that the server's rows now include, or that it refused. */
export async function takeOffWrites(
  tx: StoreTransaction,
  which: ExpressionOrFactory<DeviceTables, 'pending_writes', SqlBool>,
): Promise<void> {
  const takenOff = await tx.db
    .deleteFrom('pending_writes')
    .where(which)
    .returning(['table', 'rowId'])
    .execute();

  for (const [table, writes] of byTable(takenOff)) {
    const copies = await tx.db
      .deleteFrom('server_rows')
      .where('table', '=', table)
      .where('rowId', 'in', listOf(writes.map((write) => write.rowId)))
      .returning(['rowId', 'json'])
      .execute();

    const rows: RowsById = new Map(
      copies.map(({ rowId, json }) => [rowId, json ? (JSON.parse(json) as Fields) : undefined]),
    );
    await setServerRows(tx, table, rows);
  }
}

async function pendingWritesOn(tx: StoreTransaction, table: TableName, ids: string[]) {
  const pending = await tx.db
    .selectFrom('pending_writes')
    .select('json')
    .where('table', '=', table)
    .where('rowId', 'in', listOf(ids))
    .orderBy('sequence')
    .execute();
  return pending.map(({ json }) => JSON.parse(json) as Write);
}
