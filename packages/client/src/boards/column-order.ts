import type { Column } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';
import { cardsOnBoard, type CardFilter, type CardSelection } from './card-filter.ts';

/** Text by which a rule sorts a card. A letter comes after every date, so no due date is last. */
const RANKS = {
  manual: sql<string>`''`,
  dueDate: sql<string>`coalesce(dueDate, 'none')`,
  priority: sql<string>`(4 - priority) || coalesce(dueDate, 'none')`,
};

export const rankIn = (column: Column) => RANKS[column.sortRule];

/** Cards of equal rank keep the order in which they were placed. */
export function inColumnOrder(cards: CardSelection, column: Column): CardSelection {
  const ranked = column.sortRule === 'manual' ? cards : cards.orderBy(rankIn(column));
  return ranked.orderBy('position').orderBy('id');
}

export interface ColumnView {
  column: Column;
  /** All of the board's columns, in order. */
  columns: Column[];
  filter?: CardFilter;
}

/** The cards that a column shows. The first also shows those whose column is gone. */
export async function cardsShownIn(db: Db, { column, columns, filter }: ColumnView) {
  const isFirst = column.id === columns[0]?.id;
  const usedIds = isFirst ? await usedColumnIds(db, column.boardId) : [];
  const goneIds = usedIds.filter((id) => !columns.some((other) => other.id === id));

  return cardsOnBoard(db, column.boardId, filter).where('columnId', 'in', [column.id, ...goneIds]);
}

/** Hops through the index from one column to the next, where `distinct` would visit every card. */
async function usedColumnIds(db: Db, boardId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive used (id) as (
      select ''
      union all
      select (
        select min(columnId) from cards
        where boardId = ${boardId} and deletedAt is null and columnId > used.id
      ) from used where id is not null
    )
    select id from used where id > ''
  `.execute(db);
  return rows.map((row) => row.id);
}
