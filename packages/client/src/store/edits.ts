import type { Fields, Rows, TableName } from '@focus/domain';

/** What an action wants done to a row. `Device.change` turns a list of these into one change. */
export type Edit =
  | { op: 'create' | 'update'; table: TableName; id: string; fields: Fields }
  | { op: 'delete'; table: TableName; id: string };

export function create<Table extends TableName>(table: Table, row: Rows[Table]): Edit {
  return { op: 'create', table, id: row.id, fields: row };
}

/** Only the fields that differ from the stored row are written. */
export function update<Table extends TableName>(
  table: Table,
  id: string,
  fields: Partial<Rows[Table]>,
): Edit {
  return { op: 'update', table, id, fields };
}

/** For good: the id can never be used again. */
export function remove(table: TableName, id: string): Edit {
  return { op: 'delete', table, id };
}
