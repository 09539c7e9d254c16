import { boardScope, runStateAt, type Run, type Timing } from '@focus/domain';

import type { Db } from '../db/connect.ts';
import { findRow, insertRows, withdrawRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { readRunLog } from './run-logs.ts';

/** Makes this the one "timing now" row of the person, or leaves them with none. */
export async function setTiming(tx: SyncTransaction, userId: string, timing: Timing | undefined) {
  const earlier = await tx.db
    .selectFrom('timings')
    .select(['id', 'boardId'])
    .where('userId', '=', userId)
    .execute();
  await withdrawRows(
    tx,
    'timings',
    earlier.map(({ id, boardId }) => ({ id, scope: boardScope(boardId) })),
  );

  if (!timing || !(await isOnCard(tx.db, timing))) return;

  // The card or the member can go while this waits for the lock.
  await tx.lock([boardScope(timing.boardId)]);
  if (await isOnCard(tx.db, timing)) await insertRows(tx, 'timings', [timing]);
}

async function isOnCard(db: Db, { userId, boardId, cardId }: Timing): Promise<boolean> {
  const found = await db
    .selectFrom('cards')
    .innerJoin('members', 'members.boardId', 'cards.boardId')
    .select('cards.id')
    .where('cards.id', '=', cardId)
    .where('cards.boardId', '=', boardId)
    .where('members.userId', '=', userId)
    .executeTakeFirst();
  return found !== undefined;
}

/** Tells those who are timing a card that someone new has started on it too. */
export async function announceJoin(tx: SyncTransaction, run: Run, previousRunId?: string) {
  const { boardId, cardId } = run;
  const timings = await tx.db
    .selectFrom('timings')
    .select(['userId', 'startedAt'])
    .where('cardId', '=', cardId)
    .execute();

  const own = timings.find(({ userId }) => userId === run.userId);
  const others = timings.filter((timing) => timing !== own);
  if (own?.startedAt !== run.startedAt || others.length === 0) return;
  if (previousRunId && (await carriesOn(tx.db, run, previousRunId))) return;

  for (const { userId } of others) {
    tx.publish({ type: 'alert', userId, alert: { type: 'timerJoined', boardId, cardId } });
  }
}

/** Whether the run is only the next cycle of someone who was already on the card. */
async function carriesOn(db: Db, run: Run, previousRunId: string): Promise<boolean> {
  const previous = await findRow(db, 'runs', previousRunId);
  if (previous?.cardId !== run.cardId) return false;

  const log = { ...(await readRunLog(db, previous)), nextStartedAt: null };
  return runStateAt(log, run.startedAt).status !== 'stopped';
}
