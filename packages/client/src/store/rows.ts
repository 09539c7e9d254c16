import { InputError, tables, type Fields, type Rows, type TableName } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from './schema.ts';
import { listOf } from './sqlite.ts';
import type { StoreTransaction, TableChange } from './store.ts';

/** Rows by id, with `undefined` for a row that does not exist. */
export type RowsById = Map<string, Fields | undefined>;

export async function findRows<Table extends TableName>(db: Db, table: Table, ids: string[]) {
  const { rows } = await sql<Rows[Table]>`
    select * from ${sql.table(table)} where id in ${listOf(ids)}
  `.execute(db);
  return rows;
}

export async function findRow<Table extends TableName>(db: Db, table: Table, id: string) {
  const [row] = await findRows(db, table, [id]);
  return row ?? null;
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

/** The one place where the rows that screens read are written. */
export async function showRows(
  tx: StoreTransaction,
  table: TableName,
  rows: RowsById,
): Promise<void> {
  if (rows.size === 0) return;

  const ids = [...rows.keys()];
  const before = new Map((await findRows(tx.db, table, ids)).map((row) => [row.id, row]));
  const goneIds = ids.filter((id) => before.has(id) && !rows.get(id));
  const present = [...rows.values()].filter((row) => row !== undefined);

  if (goneIds.length > 0) {
    await sql`delete from ${sql.table(table)} where id in ${listOf(goneIds)}`.execute(tx.db);
  }
  if (present.length > 0) {
    const { fields } = tables[table];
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

/** Groups things by their table, keeping their order. */
export function byTable<Item extends { table: TableName }>(items: Item[]): Map<TableName, Item[]> {
  const names = new Set(items.map((item) => item.table));
  return new Map([...names].map((name) => [name, items.filter((item) => item.table === name)]));
}
