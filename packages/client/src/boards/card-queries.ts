import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const cardById = (cardId: string) =>
  query({
    key: ['cardById', cardId],
    watch: { cards: rowsWhere((card) => card.id === cardId) },
    read: ({ db }) => findRow(db, 'cards', cardId),
  });

export const columnCards = (column: { boardId: string; id: string }) =>
  query({
    key: ['columnCards', column.id],
    watch: { cards: rowsWhere((card) => card.columnId === column.id) },
    read: ({ db }) =>
      db
        .selectFrom('cards')
        .select(['id', 'title'])
        .where('boardId', '=', column.boardId)
        .where('columnId', '=', column.id)
        .where('deletedAt', 'is', null)
        .orderBy('position')
        .orderBy('id')
        .execute(),
  });
