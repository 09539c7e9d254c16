import { addMs, laterOf, type Instant, type Run, type RunLog } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';

/** Any start ends the run before it, so only the latest can be active. */
export async function latestRunLog(db: Db): Promise<RunLog | undefined> {
  const run = await db
    .selectFrom('runs')
    .selectAll()
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return run && logOf(db, run);
}

/** The runs whose session the server has yet to write. */
export async function unsettledRunLogs(db: Db): Promise<RunLog[]> {
  const runs = await db.selectFrom('runs').selectAll().where('isSettled', '=', false).execute();

  const logs = [];
  for (const run of runs) logs.push(await logOf(db, run));
  return logs;
}

export async function logOf(db: Db, run: Run): Promise<RunLog> {
  const actions = await db
    .selectFrom('run_actions')
    .select(['kind', 'at'])
    .where('runId', '=', run.id)
    .orderBy('at')
    .execute();
  const next = await db
    .selectFrom('runs')
    .select('startedAt')
    .where(sql`(startedAt, id)`, '>', sql`(${run.startedAt}, ${run.id})`)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();

  return { run, actions, nextStartedAt: next?.startedAt ?? null };
}

/** After whatever it follows, even when that came from a device whose clock is ahead. */
export function stampAfter(log: RunLog | undefined, now: Instant): Instant {
  if (!log) return now;
  return laterOf(now, addMs(log.actions.at(-1)?.at ?? log.run.startedAt, 1));
}
