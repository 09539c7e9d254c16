import {
  addMs,
  DAY_MS,
  MAX_CHANGE_LENGTH,
  MAX_CHANGES_PER_PUSH,
  type ChangeResult,
  type Instant,
  type PushReply,
} from '@focus/domain';
import { sql, type SqlBool } from 'kysely';

import type { Api } from '../api/api.ts';
import { takeOffWrites } from '../store/overlay.ts';
import type { Db } from '../store/schema.ts';
import type { Store, StoreTransaction } from '../store/store.ts';
import { noticeRestore, readEpoch } from './epoch.ts';
import { countChanges } from './refused-changes.ts';

export const KEEP_ACCEPTED_MS = 30 * DAY_MS;

/** Sends the outbox in order, batch by batch, until it is empty. */
export async function pushOutbox(parts: {
  store: Store;
  api: Api;
  signal: AbortSignal;
  onRefused: (reason: string) => void;
  /** Gets how many changes are left, before each request of a queue that needs several. */
  onBacklog: (count: number) => void;
}): Promise<void> {
  const { store, api, signal, onRefused, onBacklog } = parts;
  let hasBacklog = false;

  for (;;) {
    const batch = await nextBatch(store.db);
    if (batch.length === 0) return;

    hasBacklog ||= batch.length === MAX_CHANGES_PER_PUSH;
    if (hasBacklog) onBacklog(await countChanges(store.db, 'unsent'));

    const changes = batch.map(({ json }): unknown => JSON.parse(json));
    const epoch = await readEpoch(store.db);
    const reply = await api.callTimed<PushReply>({
      path: '/api/sync/push',
      body: { epoch, changes },
      signal,
    });
    if (await noticeRestore(store, { sent: epoch, received: reply.epoch })) continue;

    await store.write((tx) => recordReply(tx, reply));
    for (const [index, result] of reply.results.entries()) {
      if (result.status === 'refused' && !batch[index]?.isReplay) onRefused(result.reason);
    }
  }
}

async function nextBatch(db: Db) {
  const unsent = await db
    .selectFrom('outbox')
    .select(['json', 'isReplay'])
    .where('status', '=', 'unsent')
    .orderBy('sequence')
    .limit(MAX_CHANGES_PER_PUSH)
    .execute();

  let length = 0;
  return unsent.filter(({ json }, index) => {
    length += json.length;
    return index === 0 || length <= MAX_CHANGE_LENGTH;
  });
}

async function recordReply(
  tx: StoreTransaction,
  { results, serverTime }: PushReply,
): Promise<void> {
  for (const result of results) await recordResult(tx, result, serverTime);

  // The socket often brings a change's rows before this reply arrives.
  await takeOffWrites(
    tx,
    sql<SqlBool>`acceptedVersion is not null
      and acceptedVersion <= (select version from cursors where scope = pending_writes.scope)`,
  );

  await tx.db
    .deleteFrom('outbox')
    .where('status', '=', 'accepted')
    .where('answeredAt', '<', addMs(serverTime, -KEEP_ACCEPTED_MS))
    .execute();
  tx.written.wholeTables.add('outbox');
}

async function recordResult(tx: StoreTransaction, result: ChangeResult, serverTime: Instant) {
  await tx.db
    .updateTable('outbox')
    .set({
      status: result.status,
      reason: result.status === 'refused' ? result.reason : null,
      answeredAt: serverTime,
      // As the server capped it, so that a clock that was once far ahead does not stay so here.
      at: sql`min(at, ${serverTime})`,
    })
    .where('id', '=', result.id)
    .execute();

  if (result.status === 'refused')
    return takeOffWrites(tx, (write) => write('changeId', '=', result.id));

  await tx.db
    .updateTable('pending_writes')
    .set({
      acceptedVersion: sql`(select value from json_each(${result.versions}) where key = scope)`,
    })
    .where('changeId', '=', result.id)
    .execute();
}
