import {
  scopeOf,
  tables,
  type FieldTimes,
  type Rows,
  type Scope,
  type TableName,
} from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import type { SyncTransaction } from './transaction.ts';

/** Names a row that may not exist. */
export interface RowAddress {
  table: TableName;
  id: string;
  scope: Scope;
}

const columnList = (fields: string[]) => sql.raw(fields.map((field) => `"${field}"`).join());

export async function findRow<Table extends TableName>(
  db: Db,
  table: Table,
  id: string,
): Promise<Rows[Table] | undefined> {
  const { rows } = await sql<Rows[Table]>`
    select ${columnList(tables[table].fields)} from ${sql.table(table)} where id = ${id}
  `.execute(db);
  return rows[0];
}

/** The row's fields, and when each was last written, if the row is in that scope. */
export async function findStoredRow<Table extends TableName>(
  db: Db,
  { table, id, scope }: RowAddress & { table: Table },
) {
  const {
    rows: [row],
  } = await sql<Rows[Table] & { fieldTimes?: FieldTimes }>`
    select ${columnList(tables[table].fields)}, "fieldTimes" from ${sql.table(table)}
    where id = ${id} and scope = ${scope}
  `.execute(db);
  if (!row) return undefined;

  const fieldTimes = row.fieldTimes ?? {};
  delete row.fieldTimes;
  return { row, fieldTimes };
}

export async function insertRows<Table extends TableName>(
  tx: SyncTransaction,
  table: Table,
  rows: Rows[Table][],
): Promise<void> {
  if (rows.length === 0) return;

  const columns = columnList([...tables[table].fields, 'scope', 'version']);
  await sql`
    with new_rows as (${asRecords(table, await stamp(tx, table, rows))}),
    revived as (
      delete from tombstones
      where "table" = ${table} and (scope, id) in (select scope, id from new_rows)
    )
    insert into ${sql.table(table)} (${columns}) select ${columns} from new_rows
  `.execute(tx.db);
}

/** Gives each row these values, and leaves its other fields as they are in the database. */
export async function updateRows<Table extends TableName>(
  tx: SyncTransaction,
  table: Table,
  rows: Rows[Table][],
  values: Partial<Rows[Table]> | { fieldTimes: FieldTimes },
): Promise<void> {
  if (rows.length === 0) return;

  const stamped = await stamp(tx, table, rows);
  const updates = stamped.map(({ id, scope, version }) => ({ ...values, id, scope, version }));
  const assignments = [...tables[table].fields, 'fieldTimes']
    .filter((field) => field in values)
    .concat('version')
    .map((field) => `"${field}" = updates."${field}"`);

  await sql`
    update ${sql.table(table)} as target set ${sql.raw(assignments.join())}
    from (${asRecords(table, updates)}) as updates
    where target.id = updates.id and target.scope = updates.scope
      and target.id = any(${rows.map((row) => row.id)})
  `.execute(tx.db);
}

/** Deletes rows for good: their tombstones beat every later write from a device. */
export function deleteRows<Table extends TableName>(
  tx: SyncTransaction,
  table: Table,
  rows: Rows[Table][],
) {
  return bury(tx, table, addressesOf(table, rows), true);
}

/** Takes back rows that the server wrote, or that a device guessed at. They may come back. */
export function withdrawRows(
  tx: SyncTransaction,
  table: TableName,
  addresses: Omit<RowAddress, 'table'>[],
) {
  return bury(tx, table, addresses, false);
}

export async function isDeleted(db: Db, address: RowAddress): Promise<boolean> {
  return (await scopesThatDeleted(db, address)).includes(address.scope);
}

/** The scopes in which a row with this id was deleted for good. */
export async function scopesThatDeleted(db: Db, { table, id }: Omit<RowAddress, 'scope'>) {
  const tombstones = await db
    .selectFrom('tombstones')
    .select('scope')
    .where((where) => where.and({ id, table, isFinal: true }))
    .execute();
  return tombstones.map(({ scope }) => scope);
}

async function bury(
  tx: SyncTransaction,
  table: TableName,
  addresses: Omit<RowAddress, 'table'>[],
  isFinal: boolean,
): Promise<void> {
  if (addresses.length === 0) return;

  await tx.lock(addresses.map(({ scope }) => scope));
  const tombstones = addresses.map(({ id, scope }) => {
    return { scope, table, id, version: tx.versions[scope], isFinal };
  });

  await sql`
    with buried as (${asRecords('tombstones', tombstones)}),
    removed as (delete from ${sql.table(table)} where (scope, id) in (select scope, id from buried))
    insert into tombstones select * from buried
    on conflict (scope, "table", id) do update
    set version = excluded.version, "isFinal" = tombstones."isFinal" or excluded."isFinal"
  `.execute(tx.db);
}

function addressesOf(table: TableName, rows: Rows[TableName][]) {
  return rows.map((row) => ({ ...row, scope: scopeOf(table, row) }));
}

async function stamp(tx: SyncTransaction, table: TableName, rows: Rows[TableName][]) {
  const addressed = addressesOf(table, rows);
  await tx.lock(addressed.map(({ scope }) => scope));
  return addressed.map((row) => ({ ...row, version: tx.versions[row.scope] }));
}

/** Any number of rows as one parameter. PostgreSQL converts each value to its column's type. */
function asRecords(table: string, rows: object[]) {
  return sql`select * from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}
