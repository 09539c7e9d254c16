import type { Rows, TableName } from '@focus/domain';

import type { Db, LocalTables } from './schema.ts';
import type { RowChange, TableChange, Written } from './store.ts';

export interface Reader {
  db: Db;
  userId: string;
}

type RowWatch = { [Table in TableName]?: true | ((change: RowChange<Rows[Table]>) => boolean) };

/** Every table that a query reads: `true` for any write to it, or a test of the changed row. */
export type Watch = RowWatch & { [Table in keyof LocalTables]?: true };

export interface Query<Result> {
  /** The query's name and arguments. Equal keys share one result. */
  key: unknown[];
  watch: Watch;
  /** Resolves to null, never undefined, where there is nothing to find. */
  read: (reader: Reader) => Promise<Result>;
}

export type ResultOf<MakeQuery> = MakeQuery extends (...args: never[]) => Query<infer Result>
  ? Result
  : never;

export function query<Result>(definition: Query<Result>): Query<Result> {
  return definition;
}

/** Watches the rows that pass the test, before or after they change. */
export function rowsWhere<Row>(matches: (row: Row) => boolean) {
  return ({ before, after }: RowChange<Row>) =>
    (before !== undefined && matches(before)) || (after !== undefined && matches(after));
}

export function isAffected(watch: Watch, written: Written): boolean {
  return (
    [...written.wholeTables].some((table) => table in watch) ||
    written.rows.some((change) => isWatched(watch, change))
  );
}

function isWatched<Table extends TableName>(watch: RowWatch, { table, rows }: TableChange<Table>) {
  const test: true | ((change: RowChange<Rows[Table]>) => boolean) | undefined = watch[table];
  return test === true || (test !== undefined && rows.some(test));
}
