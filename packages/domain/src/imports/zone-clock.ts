import { addDays, instantAt } from '../calendar/days.ts';
import { DAY_MS, SECOND_MS, toInstant } from '../calendar/instants.ts';
import type { Day, Instant } from '../fields.ts';

export type ZoneClock = (day: Day, clockSec: number) => Instant;

/** `instantAt` for many times: asking for a zone's offset is slow, so it does that once a day. */
export function createZoneClock(timeZone: string): ZoneClock {
  const days = new Map<Day, { midnightMs: number; hasClockChange: boolean }>();

  function measure(day: Day) {
    const midnightMs = Date.parse(instantAt(day, '00:00', timeZone));
    const nextMs = Date.parse(instantAt(addDays(day, 1), '00:00', timeZone));
    const measured = { midnightMs, hasClockChange: nextMs - midnightMs !== DAY_MS };
    days.set(day, measured);
    return measured;
  }

  return (day, clockSec) => {
    const { midnightMs, hasClockChange } = days.get(day) ?? measure(day);
    if (!hasClockChange) return toInstant(midnightMs + clockSec * SECOND_MS);

    const wallClock = toInstant(Date.parse(day) + clockSec * SECOND_MS);
    return instantAt(wallClock.slice(0, 10), wallClock.slice(11, 19), timeZone);
  };
}
