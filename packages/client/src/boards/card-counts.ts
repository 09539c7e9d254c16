import { isCardDone, type DayRange } from '@focus/domain';

import { query, rowsWhere, type Reader, type Watch } from '../store/query.ts';
import { readBoardOutlines } from './board-outlines.ts';
import { cardsOnBoard, type CardSelection } from './card-filter.ts';
import { isDueIn } from './due-cards.ts';
import { cardFields } from './watch-cards.ts';

export const boardProgress = (boardId: string) =>
  query({
    key: ['boardProgress', boardId],
    watch: {
      ...watchDoneColumn(boardId),
      cards: cardFields(['columnId'], (card) => card.boardId === boardId),
    },
    read: (reader) => countDone(reader, boardId, cardsOnBoard(reader.db, boardId)),
  });

/** How many cards a shelf holds. */
export const dueCardCount = (boardId: string, { from, to }: DayRange) =>
  query({
    key: ['dueCardCount', boardId, from, to],
    watch: {
      ...watchDoneColumn(boardId),
      cards: cardFields(['columnId', 'dueDate'], isDueIn({ boardId, from, to })),
    },
    async read(reader) {
      const due = cardsOnBoard(reader.db, boardId)
        .where('dueDate', '>=', from)
        .where('dueDate', '<=', to);
      const { cardCount, doneCount } = await countDone(reader, boardId, due);
      return cardCount - doneCount;
    },
  });

const watchDoneColumn = (boardId: string): Watch => ({
  boards: rowsWhere((board) => board.id === boardId),
  columns: rowsWhere((column) => column.boardId === boardId),
});

async function countDone(reader: Reader, boardId: string, cards: CardSelection) {
  const [board] = await readBoardOutlines(reader.db, [boardId]);
  const groups = await cards
    .select((row) => ['columnId', row.fn.countAll<number>().as('count')])
    .groupBy('columnId')
    .execute();

  const total = (some: typeof groups) => some.reduce((sum, { count }) => sum + count, 0);
  return {
    cardCount: total(groups),
    doneCount: total(groups.filter((group) => board && isCardDone(group, board, board.columns))),
  };
}
