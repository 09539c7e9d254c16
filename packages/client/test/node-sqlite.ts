import { DatabaseSync } from 'node:sqlite';

export function openNodeSqlite(file = ':memory:') {
  const database = new DatabaseSync(file);

  return {
    // Plain objects, as expo-sqlite gives: node:sqlite's have no prototype.
    all: async (sql: string, parameters) =>
      database
        .prepare(sql)
        .all(...parameters)
        .map((row) => ({ ...row })),
    close: () => database.close(),
  };
}
