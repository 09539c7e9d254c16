import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from './instants.ts';

const MOST_REMEMBERED = 10_000;

/** Asking `Intl` for an offset is slow, so the answers for midnight UTC are kept. */
const midnightOffsets = new Map<string, number>();

export const offsetMsAt = (epochMs: number, timeZone: string) =>
  tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;

/** The zone's offset from UTC, unless its clocks change within a day or two of that time. */
export function steadyOffsetMs(epochMs: number, timeZone: string): number | undefined {
  const dayNumber = Math.floor(epochMs / DAY_MS);
  const before = offsetAtMidnight(dayNumber - 1, timeZone);
  return before === offsetAtMidnight(dayNumber + 2, timeZone) ? before : undefined;
}

function offsetAtMidnight(dayNumber: number, timeZone: string): number {
  if (midnightOffsets.size > MOST_REMEMBERED) midnightOffsets.clear();

  const key = `${timeZone} ${dayNumber}`;
  const offsetMs = midnightOffsets.get(key) ?? offsetMsAt(dayNumber * DAY_MS, timeZone);
  midnightOffsets.set(key, offsetMs);
  return offsetMs;
}
