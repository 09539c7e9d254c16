import { sql, type Expression } from 'kysely';

import { query, type ResultOf } from '../store/query.ts';
import { requireRow } from '../store/rows.ts';
import type { CardFilter } from './card-filter.ts';
import { surroundingsOf, type CardDestination } from './card-placement.ts';
import { inColumnOrder, rankIn } from './column-order.ts';

const countWhere = (test: Expression<unknown>) => sql<number>`count(*) filter (where ${test})`;

/**
 * Where a sorted column would put a card in place of its destination, counted from 1 among the
 * cards that pass the filter, and the card beside it there. Null when it would stay where dropped.
 */
export const resortWarning = (cardId: string, destination: CardDestination, filter?: CardFilter) =>
  query({
    key: ['resortWarning', cardId, destination, filter],
    watch: { cards: true, columns: true },
    async read(reader) {
      const { columnId, afterId } = destination;
      const card = { ...(await requireRow(reader.db, 'cards', cardId)), columnId };
      const { column, others, ownRank } = await surroundingsOf(reader, card, filter);
      if (column.sortRule === 'manual' || afterId === undefined) return null;

      const rank = rankIn(column);
      const order = sql`${rank}, position, id`;
      const { dropped, earliest, latest } = await others
        .select([
          countWhere(sql`(${order}) <= (select ${order} from cards where id = ${afterId})`).as(
            'dropped',
          ),
          countWhere(sql`${rank} < ${ownRank}`).as('earliest'),
          countWhere(sql`${rank} <= ${ownRank}`).as('latest'),
        ])
        .executeTakeFirstOrThrow();

      const index = Math.max(earliest, Math.min(dropped, latest));
      if (index === dropped) return null;

      const neighbours = await inColumnOrder(others, column)
        .selectAll()
        .offset(Math.max(0, index - 1))
        .limit(1)
        .execute();
      const pair = index === 0 ? [card, ...neighbours] : [...neighbours, card];

      return {
        column,
        place: index + 1,
        preview: pair.map((shown, step) => ({ card: shown, place: Math.max(1, index) + step })),
      };
    },
  });
export type ResortWarning = NonNullable<ResultOf<typeof resortWarning>>;
