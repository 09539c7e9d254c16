import { STOPWATCH_LIMIT_SEC, stopwatchSecUntil, type Instant } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
import { query, rowsWhere } from '../store/query.ts';
import { rowIsGone } from '../store/rows.ts';
import { findRunLog } from './run-logs.ts';

/** A stopwatch that reached its limit, and whose length nobody has settled since. */
export const overrunStopwatch = () =>
  query({
    key: ['overrunStopwatch'],
    watch: {
      runs: rowsWhere((run) => run.mode === 'stopwatch'),
      run_actions: rowsWhere((action) => action.kind === 'end'),
      sessions: rowsWhere((session) => session.durationSec === STOPWATCH_LIMIT_SEC),
    },
    async read({ db }) {
      const run = await db
        .selectFrom('runs')
        .innerJoin('sessions', 'sessions.id', 'runs.id')
        .leftJoin('run_actions as ends', (join) =>
          join.onRef('ends.runId', '=', 'runs.id').on('ends.kind', '=', 'end'),
        )
        .select('runs.id')
        .where('runs.mode', '=', 'stopwatch')
        .where('sessions.durationSec', '=', STOPWATCH_LIMIT_SEC)
        .where('sessions.isEdited', '=', false)
        .where('sessions.invoiceId', 'is', null)
        .where('ends.id', 'is', null)
        .orderBy('runs.startedAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      return run ? findRunLog(db, run.id) : null;
    },
  });

export async function endStopwatch(device: Device, runId: string, at: Instant): Promise<void> {
  await device.change('End stopwatch', async ({ db, userId }) => {
    const log = await findRunLog(db, runId);
    if (!log) throw rowIsGone();

    const durationSec = stopwatchSecUntil(log, at, device.now());

    return [
      create('run_actions', { id: device.newId(), userId, runId, kind: 'end', at }),
      // This only shows the new length at once. The server works out its own from the action.
      update('sessions', runId, { durationSec }),
    ];
  });
  await device.timer.refresh();
}
