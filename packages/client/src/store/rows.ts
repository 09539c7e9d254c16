import { InputError, tables, type Fields, type Rows, type TableName } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from './schema.ts';
import { listOf } from './sqlite.ts';
import type { StoreTransaction, TableChange } from './store.ts';

/** Rows by id, with `undefined` for a row that does not exist. */
export type RowsById = Map<string, Fields | undefined>;

async function findRows<Table extends TableName>(db: Db, table: Table, ids: string[]) {
  const { rows } = await sql<Rows[Table]>`
    select * from ${sql.table(table)} where id in ${listOf(ids)}
  `.execute(db);
  return rows;
}

export async function findRow<Table extends TableName>(db: Db, table: Table, id: string) {
  const { rows } = await sql<Rows[Table]>`
    select * from ${sql.table(table)} where id = ${id}
  `.execute(db);
  return rows[0] ?? null;
}

export const rowIsGone = () =>
  new InputError('That no longer exists. Someone may have deleted it.');

/** For an action, whose row can have gone since the screen showed it. */
export async function requireRow<Table extends TableName>(
  db: Db,
  table: Table,
  id: string,
): Promise<Rows[Table]> {
  const row = await findRow(db, table, id);
  if (!row) throw rowIsGone();
  return row;
}

/**
 * The one place where the rows that screens read are written. It skips those that are shown so
 * already, such as the server's echo of an edit, so that no query runs again for them.
 */
export async function showRows(
  tx: StoreTransaction,
  table: TableName,
  rows: RowsById,
): Promise<void> {
  if (rows.size === 0) return;

  const { fields } = tables[table];
  const shown = await findRows(tx.db, table, [...rows.keys()]);
  const before = new Map(shown.map((row) => [row.id, row]));
  const ids = [...rows.keys()].filter((id) => differIn(fields, before.get(id), rows.get(id)));
  if (ids.length === 0) return;

  const goneIds = ids.filter((id) => !rows.get(id));
  const present = ids.map((id) => rows.get(id)).filter((row) => row !== undefined);

  if (goneIds.length > 0) {
    await sql`delete from ${sql.table(table)} where id in ${listOf(goneIds)}`.execute(tx.db);
  }
  if (present.length > 0) {
    await sql`
      replace into ${sql.table(table)} (${sql.raw(fields.map((field) => `"${field}"`).join())})
      select ${sql.raw(fields.map((field) => `value ->> '${field}'`).join())}
      from json_each(${JSON.stringify(present)})
    `.execute(tx.db);
  }

  // Every row has passed its record schema by now, here or on the server.
  const changes = ids.map((id) => ({ before: before.get(id), after: rows.get(id) }));
  tx.written.rows.push({ table, rows: changes } as TableChange);
}

function differIn(fields: string[], before: Fields | undefined, after: Fields | undefined) {
  if (!before || !after) return before !== after;
  return fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}

/** Groups things by their table, keeping their order. */
export function byTable<Item extends { table: TableName }>(items: Item[]): Map<TableName, Item[]> {
  const names = new Set(items.map((item) => item.table));
  return new Map([...names].map((name) => [name, items.filter((item) => item.table === name)]));
}
