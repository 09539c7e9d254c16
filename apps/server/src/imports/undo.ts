import type { UndoReply } from '@focus/domain';

import { deleteRows } from '../sync/rows.ts';
import { afterSessionWrite } from '../time/session-effects.ts';
import { countAdded, type ImportContext } from './import-record.ts';
import { anyOf, forgetRows } from './ledger.ts';
import { withdrawPeopleWithoutTime } from './people.ts';
import { archiveUndoneProjects } from './projects.ts';
import { removeCards, removeEmptyBoard } from './undo-board.ts';

/** Removes one chunk of what the import added. The device asks again until it is done. */
export async function undoSome(context: ImportContext): Promise<UndoReply> {
  const { record } = context;
  const sessionIds = await forgetRows(context, 'sessions');
  const cardIds = await forgetRows(context, 'cards');

  if (sessionIds.length + cardIds.length > 0) {
    await removeSessions(context, sessionIds);
    await removeCards(context, cardIds);
    await countAdded(context, -(sessionIds.length + cardIds.length));
    return { isDone: false, keptCount: 0 };
  }

  await removeEmptyBoard(context);
  // The record stays with time that is on an invoice, for another undo once that is voided.
  if (record.addedCount === 0) await deleteRows(context, 'imports', [record]);
  return { isDone: true, keptCount: record.addedCount };
}

async function removeSessions(context: ImportContext, ids: string[]): Promise<void> {
  const sessions = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();

  await deleteRows(context, 'sessions', sessions);
  for (const before of sessions) await afterSessionWrite(context, { before });

  await withdrawPeopleWithoutTime(context, [...new Set(sessions.map(({ userId }) => userId))]);
  await archiveUndoneProjects(context, [...new Set(sessions.map(({ projectId }) => projectId))]);
}
