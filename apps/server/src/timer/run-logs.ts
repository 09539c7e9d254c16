import type { Run, RunLog } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';

export async function readRunLog(db: Db, run: Run): Promise<RunLog> {
  const actions = await db
    .selectFrom('run_actions')
    .select(['kind', 'at'])
    .where('runId', '=', run.id)
    .execute();
  const next = await neighbourOf(db, run, 'next');
  return { run, actions, nextStartedAt: next?.startedAt ?? null };
}

/** A person's runs follow each other by start, and then by id. */
export function neighbourOf(db: Db, run: Run, side: 'previous' | 'next') {
  const direction = side === 'next' ? 'asc' : 'desc';

  return db
    .selectFrom('runs')
    .select(['id', 'startedAt'])
    .where('userId', '=', run.userId)
    .where(sql`("startedAt", id)`, side === 'next' ? '>' : '<', sql`(${run.startedAt}, ${run.id})`)
    .orderBy('startedAt', direction)
    .orderBy('id', direction)
    .limit(1)
    .executeTakeFirst();
}
