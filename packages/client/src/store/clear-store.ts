import { tableNames } from '@focus/domain';
import { sql } from 'kysely';

import { localTableNames } from './schema.ts';
import type { Store } from './store.ts';

/** Leaves nothing of the person who was signed in. The clock's offset belongs to the device. */
export async function clearStore(store: Store): Promise<void> {
  await store.write(async ({ db, written }) => {
    for (const table of [...tableNames, ...localTableNames]) {
      const spared = table === 'device_values' ? sql`where key != 'clockOffsetMs'` : sql``;
      await sql`delete from ${sql.table(table)} ${spared}`.execute(db);
      written.wholeTables.add(table);
    }
  });

  // Deleted rows stay readable in the file until it is rebuilt.
  await sql`vacuum`.execute(store.db);
  await sql`pragma wal_checkpoint(truncate)`.execute(store.db);
}
