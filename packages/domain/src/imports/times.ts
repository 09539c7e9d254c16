import { TypedDuration } from '../time/typed-duration.ts';
import { readCount } from './numbers.ts';

const CLOCK = /^(\d\d?)(?::([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?)?\s?(?:([ap])\.?\s?m\.?)?$/i;
const MINUTES_AND_SECONDS = /^(\d+):([0-5]\d) ?min$/i;
const ZERO = /^0[0:]* ?[a-z]*$/i;
const MINUS = /^[-−]/;
const LONGEST_DURATION = 40;

/** Danish and Finnish spreadsheets write 13.05.00. */
const withColons = (cell: string) => cell.replace(/^(\d+)\.(\d\d)\.(\d\d)$/, '$1:$2:$3');

type Count = string | number;

function toSec(hours: Count = 0, minutes: Count = 0, seconds: Count = 0): number {
  return Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));
}

/**
 * Reads 13:05, 1:05:30 PM or 9am, as seconds since midnight. Unlike a typed time, 9.50 is not
 * taken: in a file it is as likely to be half past nine.
 */
export function readClockSec(cell: string): number | undefined {
  const [, hours, minutes, seconds, half] = CLOCK.exec(withColons(cell)) ?? [];
  if (!minutes && !half) return undefined;

  if (!half) {
    const clockSec = toSec(hours, minutes, seconds);
    return clockSec <= toSec(24) ? clockSec : undefined;
  }
  if (Number(hours) > 12) return undefined;
  return toSec((Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0), minutes, seconds);
}

/** Reads 1:30:00, 1:30, 18:25 min, 1h 30m, or hours as 1.5 or 1,5. */
export function readDurationSec(cell: string): number | undefined {
  if (cell.length > LONGEST_DURATION) return undefined;

  const durationSec = readUnsigned(withColons(cell.replace(MINUS, '')));
  return durationSec && MINUS.test(cell) ? -durationSec : durationSec;
}

export function readMinutesSec(cell: string): number | undefined {
  const minutes = readCount(cell);
  if (minutes !== undefined) return toSec(0, minutes);
  return /[hms]/i.test(cell) ? readDurationSec(cell) : undefined;
}

function readUnsigned(cell: string): number | undefined {
  if (ZERO.test(cell)) return 0;

  const hours = readCount(cell);
  if (hours !== undefined) return toSec(hours);

  const [, minutes, seconds] = MINUTES_AND_SECONDS.exec(cell) ?? [];
  if (minutes) return toSec(0, minutes, seconds);

  // A spreadsheet can take a duration for a time of day, and save 0:30:00 as 12:30:00 AM.
  const typed = TypedDuration(cell);
  return typeof typed === 'number' ? typed : readClockSec(cell);
}
