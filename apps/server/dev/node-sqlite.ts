import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { SqlDriver } from '@focus/client';

/** The database of a device that runs in Node. */
export function openNodeSqlite(file = ':memory:'): SqlDriver & { close: () => void } {
  const database = new DatabaseSync(file);
  const prepared = new Map<string, StatementSync>();

  return {
    all: (sql, parameters) =>
      new Promise((resolve) => {
        const statement = prepared.get(sql) ?? database.prepare(sql);
        prepared.set(sql, statement);
        // Plain objects, as expo-sqlite gives: node:sqlite's have no prototype.
        resolve(statement.all(...parameters).map((row) => ({ ...row })));
      }),
    close: () => database.close(),
  };
}
