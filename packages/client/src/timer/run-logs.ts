import { addMs, laterOf, type Instant, type RunLog } from '@focus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Db, DeviceTables } from '../store/schema.ts';

type Runs = SelectQueryBuilder<DeviceTables, 'runs', object>;

const actionsJson = sql<string>`(
  select json_group_array(json_object('kind', kind, 'at', at) order by at)
  from run_actions where runId = runs.id
)`.as('actionsJson');

const nextStart = sql<Instant | null>`(
  select startedAt from runs as next
  where (next.startedAt, next.id) > (runs.startedAt, runs.id) order by startedAt limit 1
)`.as('nextStartedAt');

/** In one statement, since a device that has long been offline has hundreds to read. */
async function logsOf(runs: Runs): Promise<RunLog[]> {
  const rows = await runs.selectAll().select([actionsJson, nextStart]).execute();

  return rows.map(({ actionsJson: json, nextStartedAt, ...run }) => ({
    run,
    actions: JSON.parse(json) as RunLog['actions'],
    nextStartedAt,
  }));
}

/** Any start ends the run before it, so only the latest can be active. */
export async function latestRunLog(db: Db): Promise<RunLog | undefined> {
  const [log] = await logsOf(
    db.selectFrom('runs').orderBy('startedAt', 'desc').orderBy('id', 'desc').limit(1),
  );
  return log;
}

/** The runs whose session the server has yet to write. */
export function unsettledRunLogs(db: Db): Promise<RunLog[]> {
  return logsOf(db.selectFrom('runs').where('isSettled', '=', false));
}

export async function findRunLog(db: Db, runId: string): Promise<RunLog | null> {
  const [log = null] = await logsOf(db.selectFrom('runs').where('id', '=', runId));
  return log;
}

/** After whatever it follows, even when that came from a device whose clock is ahead. */
export function stampAfter(log: RunLog | undefined, now: Instant): Instant {
  if (!log) return now;
  return laterOf(now, addMs(log.actions.at(-1)?.at ?? log.run.startedAt, 1));
}
