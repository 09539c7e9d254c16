import type { Card } from '@focus/domain';

import { rowsWhere } from '../store/query.ts';
import type { RowChange } from '../store/store.ts';

/** Watches the matching cards as they come, go or enter the Trash, and these fields of theirs. */
export function cardFields(fields: (keyof Card)[], matches: (card: Card) => boolean = () => true) {
  const watched = [...fields, 'deletedAt' as const];

  return ({ before, after }: RowChange<Card>) =>
    rowsWhere(matches)({ before, after }) &&
    watched.some((field) => JSON.stringify(before?.[field]) !== JSON.stringify(after?.[field]));
}
