import { randomUUID } from 'node:crypto';

import type { Db } from '../db/connect.ts';

/** Marks the database as restored. Every device then reloads, so no row needs a new version. */
export async function startNewEpoch(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('server_state').set({ epoch: randomUUID() }).execute();
    // Invoices issued since the backup are gone from here, but clients still hold their numbers.
    await tx.updateTable('workspaces').set({ isNumberConfirmed: false }).execute();
  });
}
