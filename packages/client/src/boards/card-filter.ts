import type { Card } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';
import { listOf } from '../store/sqlite.ts';

/** A card passes when it has one value of each list that is not empty. */
export interface CardFilter {
  assigneeIds: string[];
  tags: string[];
  priority: number[];
}

export const NO_CARD_FILTER: CardFilter = { assigneeIds: [], tags: [], priority: [] };

export function filteredFields(filter: CardFilter) {
  const fields = ['assigneeIds', 'tags', 'priority'] satisfies (keyof Card)[];
  return fields.filter((field) => filter[field].length > 0);
}

const holdsAny = (field: 'assigneeIds' | 'tags', items: string[]) =>
  sql<boolean>`exists (select 1 from json_each(${sql.ref(field)}) where value in ${listOf(items)})`;

/** The board's cards outside the Trash. */
export function cardsOnBoard(db: Db, boardId: string, filter = NO_CARD_FILTER) {
  const { assigneeIds, tags, priority } = filter;

  return db
    .selectFrom('cards')
    .where('boardId', '=', boardId)
    .where('deletedAt', 'is', null)
    .$if(assigneeIds.length > 0, (cards) => cards.where(holdsAny('assigneeIds', assigneeIds)))
    .$if(tags.length > 0, (cards) => cards.where(holdsAny('tags', tags)))
    .$if(priority.length > 0, (cards) => cards.where('priority', 'in', priority));
}

export type CardSelection = ReturnType<typeof cardsOnBoard>;
