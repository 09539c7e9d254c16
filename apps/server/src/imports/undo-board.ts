import { boardScope } from '@focus/domain';

import { deleteCardParts } from '../boards/trash.ts';
import { withdrawBoardInvitations } from '../members/withdraw-invitations.ts';
import { deleteRows } from '../sync/rows.ts';
import { lockBoardAsAdmin } from './board.ts';
import type { ImportContext } from './import-record.ts';
import { anyOf, rowsMadeBy } from './ledger.ts';
import { archiveUndoneProjects } from './projects.ts';
import { tellReadersOf } from './tell-readers.ts';

/** Time that was recorded on the cards stays. */
export async function removeCards(context: ImportContext, ids: string[]): Promise<void> {
  const cards = await context.db
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  for (const boardId of new Set(cards.map((card) => card.boardId))) {
    await lockBoardAsAdmin(context, boardId);
  }

  await deleteCardParts(context, cards);
  await deleteRows(context, 'cards', cards);
}

/** Removes the board that the import made, unless it has been given other cards since. */
export async function removeEmptyBoard(context: ImportContext): Promise<void> {
  for (const boardId of await rowsMadeBy(context, 'boards')) {
    const board = await lockBoardAsAdmin(context, boardId);
    const cards = context.db.selectFrom('cards').select('id').where('boardId', '=', boardId);
    if (!board || (await cards.limit(1).executeTakeFirst())) continue;

    await withdrawBoardInvitations(context, boardId);
    await tellReadersOf(context, [boardScope(boardId)]);
    await deleteRows(context, 'boards', [board]);
    await archiveUndoneProjects(context, [board.projectId]);
  }
}
