import { placeAt, positionAfter, shownColumnOf, type Card, type Placed } from '@focus/domain';
import { sql } from 'kysely';

import { update, type Edit } from '../store/edits.ts';
import type { Reader } from '../store/query.ts';
import { rowIsGone } from '../store/rows.ts';
import { boardColumns } from './board-queries.ts';
import type { CardFilter, CardSelection } from './card-filter.ts';
import { cardsShownIn, rankIn } from './column-order.ts';

export interface CardDestination {
  columnId: string;
  /** The card to follow. Null is the top of the column, and leaving it out is the end. */
  afterId?: string | null;
}

type Arrival = Pick<Card, 'id' | 'boardId' | 'columnId'>;

/** The column that a card would show in, the other cards there, and its rank among them. */
export async function surroundingsOf(reader: Reader, card: Arrival, filter?: CardFilter) {
  const columns = await boardColumns(card.boardId).read(reader);
  const column = shownColumnOf(card, columns);
  if (!column) throw rowIsGone();

  const cards = await cardsShownIn(reader.db, { column, columns, filter });
  return {
    column,
    columns,
    cards,
    others: cards.where('id', '!=', card.id),
    ownRank: sql<string>`(select ${rankIn(column)} from cards where id = ${card.id})`,
  };
}

export async function endOfColumn(others: CardSelection): Promise<string> {
  const last = await others
    .select('position')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return positionAfter(last?.position ?? null);
}

/** Places a card as near to its destination as the column's sort rule lets it be. */
export async function placementEdits(
  reader: Reader,
  card: Card,
  { columnId, afterId }: CardDestination,
): Promise<Edit[]> {
  const { column, others, ownRank } = await surroundingsOf(reader, { ...card, columnId });
  const toEdits = (placed: Placed[]) =>
    placed.map(({ id, position }) => update('cards', id, { columnId: column.id, position }));

  const above = afterId
    ? await others
        .select(['id', 'position', rankIn(column).as('rank'), ownRank.as('ownRank')])
        .where('id', '=', afterId)
        .executeTakeFirst()
    : undefined;

  if (afterId === null || (above && above.rank < above.ownRank)) {
    return toEdits(placeAt(card.id, 0, await firstAfter(others, '')));
  }
  if (!above || above.rank > above.ownRank) {
    return toEdits([{ id: card.id, position: await endOfColumn(others) }]);
  }

  const tied = await others
    .select(['id', 'position'])
    .where('position', '=', above.position)
    .where('id', '>', above.id)
    .orderBy('id')
    .execute();
  const next = await firstAfter(others, above.position);
  return toEdits(placeAt(card.id, 1, [above, ...tied, ...next]));
}

function firstAfter(cards: CardSelection, position: string): Promise<Placed[]> {
  return cards
    .select(['id', 'position'])
    .where('position', '>', position)
    .orderBy('position')
    .limit(1)
    .execute();
}
