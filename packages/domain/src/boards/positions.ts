import { generateKeyBetween } from 'fractional-indexing';

import { type } from '../fields.ts';

/** A fractional index. Rows are ordered by it bytewise, and then by id. */
export const Position = type(/^[A-Za-z][\dA-Za-z]{1,999}$/)
  .narrow(isFractionalIndex)
  .describe('a position');

/** Nothing could be placed beside a row whose position is malformed. */
function isFractionalIndex(position: string): boolean {
  try {
    positionAfter(position);
    return true;
  } catch {
    return false;
  }
}

export interface Placed {
  id: string;
  position: string;
}

export function positionAfter(last: string | null): string {
  return generateKeyBetween(last, null);
}

/**
 * The new positions that put a row at an index among others, its own first. Devices that fill one
 * gap apart make equal positions, and nothing fits between those, so the later ones move too.
 */
export function placeAt(id: string, index: number, others: Placed[]): Placed[] {
  let previous = others[index - 1]?.position ?? null;
  const following = others.slice(index);
  const tiedIds = following.filter((row) => row.position === previous).map((row) => row.id);
  const next = following[tiedIds.length]?.position ?? null;

  return [id, ...tiedIds].map((movedId) => {
    previous = generateKeyBetween(previous, next);
    return { id: movedId, position: previous };
  });
}

/** The same for a row that is among `rows` already. */
export function moveToIndex(id: string, index: number, rows: Placed[]): Placed[] {
  const others = rows.filter((row) => row.id !== id);
  return placeAt(id, Math.max(0, Math.min(index, others.length)), others);
}
