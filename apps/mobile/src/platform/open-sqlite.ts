import type { SqlDriver } from '@focus/client';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('focus.db');
  return { all: (sql, parameters) => database.getAllAsync(sql, parameters) };
}
