import { SECOND_MS, splitScope, type Change, type TableName } from '@focus/domain';

import type { WriteContext } from '../sync/policy.ts';

const ALERTING_TABLES: TableName[] = ['boards', 'columns', 'cards', 'subtasks'];
const PERIOD_MS = 30 * SECOND_MS;

/**
 * Returns the function that tells a board's other members of a change. Only a person's first
 * change to a board in each period alerts, so that the rest cost no query and no message.
 * Another process, or this one after a restart, merely alerts once more.
 */
export function createBoardAlerter() {
  const alerted = new Set<string>();
  let currentPeriod = 0;

  return async ({ db, userId, now, publish }: WriteContext, { writes }: Change): Promise<void> => {
    const write = writes.find(({ table }) => ALERTING_TABLES.includes(table));
    const boardId = write && splitScope(write.scope).ids[0];
    if (!boardId) return;

    const period = Math.floor(Date.parse(now) / PERIOD_MS);
    if (period !== currentPeriod) alerted.clear();
    currentPeriod = period;

    const key = `${boardId}:${userId}`;
    if (alerted.has(key)) return;
    alerted.add(key);

    const others = await db
      .selectFrom('members')
      .select('userId')
      .where('boardId', '=', boardId)
      .where('userId', '!=', userId)
      .execute();

    const cardId = write.table === 'cards' ? write.id : null;
    for (const other of others) {
      publish({ type: 'alert', ...other, alert: { type: 'boardChanged', boardId, cardId } });
    }
  };
}
