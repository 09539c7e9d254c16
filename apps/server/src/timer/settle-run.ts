import {
  isActive,
  isFocusing,
  msBetween,
  runStateAt,
  sessionOf,
  timingOf,
  userScope,
  type Instant,
} from '@focus/domain';

import type { Job } from '../jobs/job-queue.ts';
import { findRow, updateRows } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';
import { recordSession } from './record-session.ts';
import { readRunLog } from './run-logs.ts';
import { setTiming } from './timings.ts';

interface RunKey {
  userId: string;
  runId: string;
}

/** Brings all that follows from a run up to the present. Repeating it changes nothing. */
export async function settleRun(tx: SyncTransaction, key: RunKey): Promise<void> {
  await tx.lock([userScope(key.userId)]);
  const run = await findRow(tx.db, 'runs', key.runId);
  if (run?.userId !== key.userId) return;

  const log = await readRunLog(tx.db, run);
  const state = runStateAt(log, tx.now);
  const isSettled = !isFocusing(state);

  if (isSettled || run.isSettled) await recordSession(tx, run, sessionOf(log, tx.now));
  if (isSettled !== run.isSettled) await updateRows(tx, 'runs', [run], { isSettled });
  if (log.nextStartedAt === null) await setTiming(tx, run.userId, timingOf(run, state));
  await setDeadline(tx, key, isActive(state) ? state.changesAt : null);
}

/** Queued for each deadline. The schedule catches any that a fault left behind. */
export const settleDueRuns: Job = {
  name: 'settle-due-runs',
  cron: '* * * * *',
  async run(services) {
    const due = await services.db
      .selectFrom('run_deadlines')
      .select(['userId', 'runId'])
      .where('at', '<=', services.now())
      .execute();

    // One run that fails must not hold up everyone else's. Its deadline stays for the next pass.
    for (const key of due) {
      await transact(services, [], (tx) => settleRun(tx, key)).catch(services.reportError);
    }
  },
};

async function setDeadline(tx: SyncTransaction, { userId, runId }: RunKey, at: Instant | null) {
  await tx.db.deleteFrom('run_deadlines').where('runId', '=', runId).execute();
  if (at === null) return;

  await tx.db.insertInto('run_deadlines').values({ userId, runId, at }).execute();
  await tx.enqueue({ job: settleDueRuns, data: {}, delayMs: msBetween(tx.now, at) });
}
