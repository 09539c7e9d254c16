import { query } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import type { CardFilter } from './card-filter.ts';
import { surroundingsOf, type CardDestination } from './card-placement.ts';
import { inColumnOrder } from './column-order.ts';

/** Where a card is, and where each step in its column leads. A step that goes nowhere is null. */
export const cardSteps = (cardId: string, filter?: CardFilter) =>
  query({
    key: ['cardSteps', cardId, filter],
    watch: { cards: true, columns: true },
    async read(reader) {
      const card = await findRow(reader.db, 'cards', cardId);
      if (!card) return null;

      const { column, columns, cards } = await surroundingsOf(reader, card, filter);
      const rows = await inColumnOrder(cards, column).select('id').execute();
      const index = rows.findIndex(({ id }) => id === cardId);
      const others = rows.filter(({ id }) => id !== cardId);

      const to = (wanted: number): CardDestination | null =>
        wanted === index || !rows[wanted]
          ? null
          : { columnId: column.id, afterId: others[wanted - 1]?.id ?? null };

      return {
        column,
        columns,
        place: index + 1,
        count: rows.length,
        steps: { top: to(0), up: to(index - 1), down: to(index + 1), bottom: to(others.length) },
      };
    },
  });
