/** Reads whole databases as they are stored, knowing nothing of any version's schema. */
import { sql } from 'kysely';

export async function storedOnServer(db) {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);

  const stored = {};
  for (const { tablename } of tables.rows) {
    stored[tablename] = await db.selectFrom(tablename).selectAll().execute();
  }
  return stored;
}

export async function storedOnDevice(database) {
  const tables = await database.all(`select name from sqlite_schema where type = 'table'`, []);

  const stored = {};
  for (const { name } of tables) stored[name] = await database.all(`select * from "${name}"`, []);
  return stored;
}
