import type { Rows, TableName } from '@focus/domain';
import { sql } from 'kysely';

import { setServerRows } from './overlay.ts';
import type { RowsById } from './rows.ts';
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

  const knownIds = await knownAmong(
    tx,
    table,
    rows.map(({ id }) => id).filter((id) => !next.has(id)),
  );
  const guessed = rows.filter(({ id }) => !knownIds.has(id));
  for (const row of guessed) next.set(row.id, row);

  if (guessed.length > 0) {
    await sql`
      insert into guesses select ${table}, value from ${listOf(guessed.map(({ id }) => id))}
    `.execute(tx.db);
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
async function knownAmong({ db }: StoreTransaction, table: TableName, ids: string[]) {
  if (ids.length === 0) return new Set();

  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where id in ${listOf(ids)}
    union select rowId from server_rows
    where "table" = ${table} and rowId in ${listOf(ids)} and json is not null
  `.execute(db);
  return new Set(rows.map(({ id }) => id));
}
