import { doneColumnOf, isCardDone, type Card, type Day } from '@focus/domain';
import type { NotNull } from 'kysely';

import { query, type ResultOf } from '../store/query.ts';
import { listOf } from '../store/sqlite.ts';
import { readBoardOutlines } from './board-outlines.ts';
import { myBoardIds } from './board-queries.ts';
import { cardFields } from './watch-cards.ts';

interface DueWindow {
  /** Null reaches back to the first overdue card. */
  from: Day | null;
  to: Day;
  /** Every board unless given. */
  boardId?: string;
}

export function isDueIn({ from, to, boardId }: DueWindow) {
  return (card: Card) =>
    card.dueDate !== null &&
    card.dueDate >= (from ?? '') &&
    card.dueDate <= to &&
    card.boardId === (boardId ?? card.boardId);
}

/** Cards outside the Trash, the soonest and then the most urgent first. Done ones only if asked. */
export const dueCards = ({ from, to, boardId, withDone }: DueWindow & { withDone?: boolean }) =>
  query({
    key: ['dueCards', from, to, boardId, withDone],
    watch: {
      boards: true,
      members: true,
      columns: true,
      projects: true,
      cards: cardFields(
        ['title', 'dueDate', 'priority', 'columnId', 'assigneeIds'],
        isDueIn({ from, to, boardId }),
      ),
    },
    async read({ db, userId }) {
      const boards = await readBoardOutlines(db, boardId ? [boardId] : myBoardIds({ db, userId }));
      const columnsByBoard = new Map(boards.map(({ id, columns }) => [id, columns]));
      const doneIds = boards.flatMap((board) => doneColumnOf(board, board.columns)?.id ?? []);

      const cards = await db
        .selectFrom('cards')
        .innerJoin('boards', 'boards.id', 'cards.boardId')
        .leftJoin('projects', 'projects.id', 'boards.projectId')
        .select(['cards.id', 'title', 'dueDate', 'priority', 'boardId', 'columnId', 'assigneeIds'])
        .select(['boards.name as boardName', 'doneColumnId'])
        .select(['projectId', 'projects.name as projectName', 'projects.color'])
        .where('boardId', 'in', listOf(boards.map((board) => board.id)))
        .where('deletedAt', 'is', null)
        .where('dueDate', '>=', from ?? '')
        .where('dueDate', '<=', to)
        .where('columnId', 'not in', listOf(withDone ? [] : doneIds))
        .orderBy('dueDate')
        .orderBy('priority', 'desc')
        .orderBy('title')
        .$narrowType<{ dueDate: NotNull }>()
        .execute();

      // A card whose column is gone can be showing in the done column too.
      return cards
        .map(({ doneColumnId, ...card }) => ({
          ...card,
          isDone: isCardDone(card, { doneColumnId }, columnsByBoard.get(card.boardId) ?? []),
        }))
        .filter((card) => withDone || !card.isDone);
    },
  });
export type DueCard = ResultOf<typeof dueCards>[number];
