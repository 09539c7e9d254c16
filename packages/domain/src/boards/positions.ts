import { generateKeyBetween } from 'fractional-indexing';

import { type } from '../fields.ts';

/** A fractional index. Rows are ordered by it bytewise, and then by id. */
export const Position = type(/^[A-Za-z][\dA-Za-z]{1,999}$/).describe('a position');

export function positionAfter(last: string | null): string {
  return generateKeyBetween(last, null);
}
