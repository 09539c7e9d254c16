import { TZDate } from '@date-fns/tz';

import { Day, type, type Instant } from '../fields.ts';
import { addMs, DAY_MS, msBetween, toInstant } from './instants.ts';
import { offsetMsAt, steadyOffsetMs } from './zone-offset.ts';

export const MAX_RANGE_DAYS = 366;

/** Both ends are included. */
export const DayRange = type({ from: Day, to: Day }).narrow(({ from, to }, context) => {
  if (from > to) {
    return context.reject({ relativePath: ['to'], message: 'End on or after the first day' });
  }
  if (daysBetween(from, to) >= MAX_RANGE_DAYS) {
    return context.reject({
      relativePath: ['to'],
      message: `Choose at most ${MAX_RANGE_DAYS} days`,
    });
  }
  return true;
});
export type DayRange = typeof DayRange.infer;

/** What a clock in the time zone reads at that instant, as 2027-03-11T09:00:00. */
export function wallClockOf(instant: Instant, timeZone: string): string {
  const epochMs = Date.parse(instant);
  const offsetMs = steadyOffsetMs(epochMs, timeZone) ?? offsetMsAt(epochMs, timeZone);
  return toInstant(epochMs + offsetMs).slice(0, 19);
}

export function dayOf(instant: Instant, timeZone: string): Day {
  return wallClockOf(instant, timeZone).slice(0, 10);
}

/** The instant at which a clock in the time zone reads `time` (09:30 or 09:30:15) on that day. */
export function instantAt(day: Day, time: string, timeZone: string): Instant {
  const wall = new Date(`${day}T${time}Z`);
  const offsetMs = steadyOffsetMs(wall.getTime(), timeZone);
  if (offsetMs !== undefined) return toInstant(wall.getTime() - offsetMs);

  const zoned = new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    wall.getUTCSeconds(),
    timeZone,
  );
  return toInstant(zoned.getTime());
}

export function addDays(day: Day, count: number): Day {
  return addMs(day, count * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return msBetween(from, to) / DAY_MS;
}

/** The instants that a range covers: `start` is inside it, and `end` is the first one after. */
export function boundsOf(range: DayRange, timeZone: string): { start: Instant; end: Instant } {
  return {
    start: instantAt(range.from, '00:00', timeZone),
    end: instantAt(addDays(range.to, 1), '00:00', timeZone),
  };
}
