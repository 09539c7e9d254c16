import { readValue, writeValue } from '../store/device-values.ts';
import type { Db } from '../store/schema.ts';
import type { Store } from '../store/store.ts';

export async function readEpoch(db: Db): Promise<string | null> {
  return (await readValue<string>(db, 'epoch')) ?? null;
}

/**
 * Takes note of the server's epoch, and returns true if it has changed. The server was then
 * restored from a backup, so the device queues its recent changes again and reloads every scope.
 */
export async function noticeRestore(
  store: Store,
  epochs: { sent: string | null; received: string },
) {
  if (epochs.sent === epochs.received) return false;

  await store.write(async (tx) => {
    await writeValue(tx, 'epoch', epochs.received);
    if (epochs.sent === null) return;

    // Unsent changes too can build on rows that the server has lost, and a teammate will resend.
    await tx.db
      .updateTable('outbox')
      .set({ status: 'unsent', isReplay: true })
      .where('status', '!=', 'refused')
      .execute();
    await tx.db.updateTable('pending_writes').set({ acceptedVersion: null }).execute();
    await tx.db.updateTable('cursors').set({ version: 0 }).execute();
    tx.written.wholeTables.add('outbox');
  });
  return epochs.sent !== null;
}
