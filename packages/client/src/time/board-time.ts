import { MAX_WRITES_PER_CHANGE } from '@focus/domain';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { query, rowsWhere } from '../store/query.ts';
import type { Db } from '../store/schema.ts';
import { sessionCount, totalSec } from './session-columns.ts';
import { sessionBilledState } from './timesheet-filter.ts';

const unbilledSessionsOn = (db: Db, boardId: string) =>
  db
    .selectFrom('sessions')
    .where('boardId', '=', boardId)
    .where(sessionBilledState, '!=', 'billed');

/** The time on a board's cards that can still follow the board to another project. */
export const unbilledBoardTime = (boardId: string) =>
  query({
    key: ['unbilledBoardTime', boardId],
    watch: { sessions: rowsWhere((session) => session.boardId === boardId) },
    read: ({ db }) =>
      unbilledSessionsOn(db, boardId).select([sessionCount, totalSec]).executeTakeFirstOrThrow(),
  });

export async function moveUnbilledTime(
  device: Device,
  { boardId, projectId }: { boardId: string; projectId: string },
): Promise<void> {
  let hasMore = true;

  while (hasMore) {
    await device.change('Move time to another project', async ({ db }) => {
      const sessions = await unbilledSessionsOn(db, boardId)
        .select('id')
        .where('projectId', '!=', projectId)
        .limit(MAX_WRITES_PER_CHANGE)
        .execute();

      hasMore = sessions.length === MAX_WRITES_PER_CHANGE;
      return sessions.map(({ id }) => update('sessions', id, { projectId }));
    });
  }
}
