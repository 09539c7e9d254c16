import { sql } from 'kysely';

import { migrations } from './migrations/index.ts';
import type { Db } from './schema.ts';

/** SQLite's `user_version` counts the migrations that have run, and commits with them. */
export async function migrate(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const doneCount = rows[0]?.user_version ?? 0;

  if (doneCount === migrations.length) return;
  if (doneCount > migrations.length) {
    throw new Error('A newer version of the app saved this data. Update the app.');
  }

  await db.transaction().execute(async (tx) => {
    for (const statement of migrations.slice(doneCount).flat())
      await sql.raw(statement).execute(tx);
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(tx);
  });
}
