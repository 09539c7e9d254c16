import { accountTables } from '../accounts/records.ts';
import { billingTables } from '../billing/records.ts';
import { boardTables } from '../boards/records.ts';
import { type } from '../fields.ts';
import { importTables } from '../imports/records.ts';
import { InputError } from '../input-error.ts';
import { invoiceTables } from '../invoices/records.ts';
import { memberTables } from '../members/records.ts';
import { timeTables } from '../time/records.ts';
import { timerTables } from '../timer/records.ts';
import { triggerTables } from '../triggers/records.ts';
import type { Scope, ScopeKind } from './scopes.ts';
import type { SyncedTable } from './synced-table.ts';

const definitions = {
  ...accountTables,
  ...billingTables,
  ...boardTables,
  ...importTables,
  ...invoiceTables,
  ...memberTables,
  ...timeTables,
  ...timerTables,
  ...triggerTables,
};

export type TableName = keyof typeof definitions;

/** The row type of each synced table, on the server and on the device alike. */
export type Rows = { [Table in TableName]: (typeof definitions)[Table]['record']['infer'] };

export type Fields = Record<string, unknown>;

export const tables: { [Table in TableName]: SyncedTable<Rows[Table]> } = definitions;

function isTableName(name: string): name is TableName {
  return Object.hasOwn(tables, name);
}

export const tableNames = Object.keys(tables).filter(isTableName);

export function tablesIn(kind: ScopeKind | undefined): TableName[] {
  return tableNames.filter((table) => tables[table].scope[0] === kind);
}

export function scopeOf(table: TableName, row: Fields): Scope {
  const [kind, ...idFields] = tables[table].scope;
  return [kind, ...idFields.map((field) => row[field])].join(':');
}

/** Checks a whole row against its record schema, and throws an `InputError` if it fails. */
export function parseRow<Table extends TableName>(table: Table, fields: Fields): Rows[Table] {
  const definition: SyncedTable<Rows[Table]> = tables[table];

  const unknownField = Object.keys(fields).find((field) => !definition.fields.includes(field));
  if (unknownField !== undefined) throw new InputError(`There is no such field in ${table}`);

  const row = definition.record(fields);
  // A list can have a problem in each of its items, and the server stores this message.
  if (row instanceof type.errors) throw new InputError(row.summary.split('\n', 5).join('\n'));
  return row;
}
