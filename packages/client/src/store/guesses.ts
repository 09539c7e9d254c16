import type { Rows, TableName } from '@focus/domain';

import { setServerRows } from './overlay.ts';
import { findRows, type RowsById } from './rows.ts';
import { listOf } from './sqlite.ts';
import type { StoreTransaction } from './store.ts';

/**
 * Shows rows that the server is going to write, in place of the table's earlier guesses.
 * A guess stands in for the server's copy, and never replaces a real one.
 */
export async function setGuesses<Table extends TableName>(
  tx: StoreTransaction,
  table: Table,
  rows: Rows[Table][],
) {
  const earlier = await tx.db
    .deleteFrom('guesses')
    .where('table', '=', table)
    .returning('rowId')
    .execute();
  const next: RowsById = new Map(earlier.map(({ rowId }) => [rowId, undefined]));

  for (const row of rows) {
    if (!next.has(row.id) && (await isKnown(tx, table, row.id))) continue;
    next.set(row.id, row);
    await tx.db.insertInto('guesses').values({ table, rowId: row.id }).execute();
  }
  await setServerRows(tx, table, next);
}

/** The server has now spoken of these rows. */
export async function forgetGuesses(tx: StoreTransaction, table: TableName, ids: string[]) {
  await tx.db
    .deleteFrom('guesses')
    .where('table', '=', table)
    .where('rowId', 'in', listOf(ids))
    .execute();
}

/** A row whose deletion is pending is not shown, but its server copy is still kept. */
async function isKnown(
  { db }: StoreTransaction,
  table: TableName,
  rowId: string,
): Promise<boolean> {
  const shown = await findRows(db, table, [rowId]);
  const kept = await db
    .selectFrom('server_rows')
    .select('rowId')
    .where((where) => where.and({ table, rowId }))
    .where('json', 'is not', null)
    .execute();
  return shown.length + kept.length > 0;
}
