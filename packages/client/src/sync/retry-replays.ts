import { addMs, MINUTE_MS, type Instant } from '@focus/domain';
import { sql } from 'kysely';

import type { Store } from '../store/store.ts';
import { KEEP_ACCEPTED_MS } from './push.ts';

const RETRY_AFTER_MS = 5 * MINUTE_MS;

/**
 * After a restore, a change can be refused only because the teammate who made its card has not
 * been back online yet. This queues such changes again now and then, and returns whether it did.
 */
export async function retryRefusedReplays(
  store: Store,
  { now, newId }: { now: Instant; newId: () => string },
) {
  const due = await store.db
    .selectFrom('outbox')
    .select('sequence')
    .where('status', '=', 'refused')
    .where('isReplay', '=', true)
    .where('answeredAt', '<=', addMs(now, -RETRY_AFTER_MS))
    .where('at', '>', addMs(now, -2 * KEEP_ACCEPTED_MS))
    .execute();
  if (due.length === 0) return false;

  await store.write(async ({ db, written }) => {
    for (const { sequence } of due) {
      // Under its old id it would only get the same answer.
      const id = newId();
      await db
        .updateTable('outbox')
        .set({ id, json: sql`json_set(json, '$.id', ${id})`, status: 'unsent' })
        .where('sequence', '=', sequence)
        .execute();
    }
    written.wholeTables.add('outbox');
  });
  return true;
}
