import { shownColumnOf, type Card, type Column } from '@focus/domain';
import { sql, type NotNull } from 'kysely';

import { query, rowsWhere, type ResultOf } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import { filteredFields, NO_CARD_FILTER } from './card-filter.ts';
import { cardsShownIn, inColumnOrder, type ColumnView } from './column-order.ts';
import { cardFields } from './watch-cards.ts';

const SORTED_FIELDS: Record<Column['sortRule'], (keyof Card)[]> = {
  manual: ['position'],
  dueDate: ['dueDate', 'position'],
  priority: ['priority', 'dueDate', 'position'],
};

export const cardById = (cardId: string) =>
  query({
    key: ['cardById', cardId],
    watch: { cards: rowsWhere((card) => card.id === cardId) },
    read: ({ db }) => findRow(db, 'cards', cardId),
  });

/** The ids of a column's first cards, and how many it has. Each card reads its own `cardFace`. */
export function columnCards(view: ColumnView, limit: number) {
  const { column, columns, filter = NO_CARD_FILTER } = view;

  return query({
    key: ['columnCards', column.id, column.sortRule, columns.map(({ id }) => id), filter, limit],
    watch: {
      cards: cardFields(
        ['columnId', ...SORTED_FIELDS[column.sortRule], ...filteredFields(filter)],
        (card) => card.boardId === column.boardId && shownColumnOf(card, columns)?.id === column.id,
      ),
    },
    async read({ db }) {
      const cards = await cardsShownIn(db, view);
      const first = await inColumnOrder(cards, column).select('id').limit(limit).execute();
      const ids = first.map((card) => card.id);
      if (ids.length < limit) return { ids, count: ids.length };

      const { count } = await cards
        .select((row) => row.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return { ids, count };
    },
  });
}

/** The tags in use on a board, the commonest first. */
export const boardTags = (boardId: string) =>
  query({
    key: ['boardTags', boardId],
    watch: { cards: cardFields(['tags'], (card) => card.boardId === boardId) },
    async read({ db }) {
      const { rows } = await sql<{ tag: string }>`
        select value as tag from cards, json_each(cards.tags)
        where boardId = ${boardId} and deletedAt is null
        group by value order by count(*) desc, value
      `.execute(db);
      return rows.map((row) => row.tag);
    },
  });

export const trashedCards = (boardId: string) =>
  query({
    key: ['trashedCards', boardId],
    watch: {
      cards: cardFields(['title'], (card) => card.boardId === boardId && card.deletedAt !== null),
    },
    read: ({ db }) =>
      db
        .selectFrom('cards')
        .select(['id', 'title', 'deletedAt'])
        .where('boardId', '=', boardId)
        .where('deletedAt', 'is not', null)
        .orderBy('deletedAt', 'desc')
        .$narrowType<{ deletedAt: NotNull }>()
        .execute(),
  });
export type TrashedCard = ResultOf<typeof trashedCards>[number];
