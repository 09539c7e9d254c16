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
      const { count } = await cards
        .select((row) => row.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return { ids: first.map((card) => card.id), count };
    },
  });
}

/** What a card shows on the board. */
export const cardFace = (cardId: string) =>
  query({
    key: ['cardFace', cardId],
    watch: {
      cards: rowsWhere((card) => card.id === cardId),
      subtasks: rowsWhere((subtask) => subtask.cardId === cardId),
      card_totals: rowsWhere((total) => total.id === cardId),
    },
    async read({ db }) {
      // As plain SQL, since a board runs this for every card on screen.
      const { rows } = await sql<CardFace>`
        select id, boardId, title, priority, dueDate, tags, assigneeIds,
          (select count(*) from subtasks where cardId = cards.id) as subtaskCount,
          (select count(doneAt) from subtasks where cardId = cards.id) as tickedCount,
          coalesce((select totalSec from card_totals where id = cards.id), 0) as totalSec
        from cards where id = ${cardId}
      `.execute(db);
      return rows[0] ?? null;
    },
  });

export type CardFace = Pick<
  Card,
  'id' | 'boardId' | 'title' | 'priority' | 'dueDate' | 'tags' | 'assigneeIds'
> & { subtaskCount: number; tickedCount: number; totalSec: number };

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
