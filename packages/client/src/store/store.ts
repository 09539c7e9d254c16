import type { Rows, TableName } from '@focus/domain';

import type { SqlDriver } from '../adapters.ts';
import { createEmitter, type Emitter } from '../emitter.ts';
import { migrate } from './migrate.ts';
import type { Db, DeviceTables } from './schema.ts';
import { connect } from './sqlite.ts';

/** `before` is absent for a new row, and `after` for a deleted one. */
export interface RowChange<Row> {
  before?: Row;
  after?: Row;
}

export interface TableChange<Table extends TableName = TableName> {
  table: Table;
  rows: RowChange<Rows[Table]>[];
}

/** What a transaction wrote, so that only the queries that it affects run again. */
export interface Written {
  rows: TableChange[];
  /** Tables in which any row may have changed. */
  wholeTables: Set<keyof DeviceTables>;
}

export interface StoreTransaction {
  db: Db;
  written: Written;
}

export interface Store {
  /** For reading. */
  db: Db;
  write<Result>(work: (tx: StoreTransaction) => Promise<Result>): Promise<Result>;
  onWritten: Emitter<Written>['subscribe'];
}

/**
 * Random ids scatter a page of rows over every index, which outgrows the default cache of 2 MB.
 * In a browser, SQLite would also keep each statement's undo log in a file.
 */
export const CONNECTION_SETTINGS = ['pragma cache_size = -16000', 'pragma temp_store = memory'];

export async function openStore(database: SqlDriver): Promise<Store> {
  for (const setting of CONNECTION_SETTINGS) await database.all(setting, []);
  const db = connect(database);
  await migrate(db);
  const commits = createEmitter<Written>();

  return {
    db,
    async write(work) {
      const written: Written = { rows: [], wholeTables: new Set() };
      const result = await db.transaction().execute((tx) => work({ db: tx, written }));

      if (written.rows.length > 0 || written.wholeTables.size > 0) commits.emit(written);
      return result;
    },
    onWritten: commits.subscribe,
  };
}
