import type { SqlDriver } from '@focus/client';

import { openSqlite } from './open-sqlite';

export async function openDatabase(): Promise<SqlDriver> {
  const database = await openSqlite();
  await database.all('pragma journal_mode = wal', []);
  return database;
}
