import { addDays, dayOf, instantAt, wallClockOf } from '../calendar/days.ts';
import { addMs, msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Day, Instant } from '../fields.ts';
import type { Session } from './records.ts';

export function endOfEntry(entry: Pick<Session, 'start' | 'durationSec'>): Instant {
  return addMs(entry.start, entry.durationSec * SECOND_MS);
}

export function startOfMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}

/** To the minute, as 09:30. */
export function clockTimeOf(instant: Instant, timeZone: string): string {
  return wallClockOf(instant, timeZone).slice(11, 16);
}

/**
 * A start that still reads the same stays as it is. So it keeps its seconds, and its side of the
 * hour that comes twice when the clocks go back.
 */
export function entryStartAt(
  typed: { day: Day; time: string },
  timeZone: string,
  earlier: Instant,
): Instant {
  const isUnchanged = wallClockOf(earlier, timeZone).startsWith(`${typed.day}T${typed.time}`);
  return isUnchanged ? earlier : instantAt(typed.day, typed.time, timeZone);
}

/** An end that reads earlier than the start is on the next day. */
export function durationSecUntil(start: Instant, endTime: string, timeZone: string): number {
  const daysLater = endTime < clockTimeOf(start, timeZone) ? 1 : 0;
  const end = instantAt(addDays(dayOf(start, timeZone), daysLater), endTime, timeZone);

  return Math.max(0, Math.ceil(msBetween(start, end) / SECOND_MS));
}
