import { randomUUID } from 'node:crypto';

import type { Instant } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';

/** Marks the database as restored. Every device then reloads, so no row needs a new version. */
export async function startNewEpoch(db: Db, now: Instant): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('server_state').set({ epoch: randomUUID() }).execute();
    // Invoices issued since the backup are gone from here, but clients still hold their numbers.
    // The time keeps a confirmation that is sent again from counting as a new one.
    await sql`
      update workspaces
      set "isNumberConfirmed" = false, "fieldTimes" = "fieldTimes" || ${{ isNumberConfirmed: now }}
    `.execute(tx);
  });
}
