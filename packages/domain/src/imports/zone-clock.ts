import { boundsOf, instantAt, wallClockOf } from '../calendar/days.ts';
import { addMs, DAY_MS, msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Day, Instant } from '../fields.ts';

/** `instantAt` for many times: asking for a zone's offset is slow, so it does that once a day. */
export function createZoneClock(timeZone: string) {
  const days = new Map<Day, { midnight: Instant; gainedMs: number }>();

  function measure(day: Day) {
    const { start, end } = boundsOf({ from: day, to: day }, timeZone);
    const measured = { midnight: start, gainedMs: msBetween(start, end) - DAY_MS };

    days.set(day, measured);
    return measured;
  }

  function instantOn(day: Day, clockSec: number): Instant {
    const { midnight, gainedMs } = days.get(day) ?? measure(day);
    if (gainedMs === 0) return addMs(midnight, clockSec * SECOND_MS);

    const wallClock = addMs(day, clockSec * SECOND_MS);
    return instantAt(wallClock.slice(0, 10), wallClock.slice(11, 19), timeZone);
  }

  /** The other instant that reads the same, in the hour that comes twice when the clocks go back. */
  function twinOn(day: Day, instant: Instant): Instant | undefined {
    const { gainedMs } = days.get(day) ?? measure(day);
    if (gainedMs <= 0) return undefined;

    return [addMs(instant, -gainedMs), addMs(instant, gainedMs)].find(
      (other) => wallClockOf(other, timeZone) === wallClockOf(instant, timeZone),
    );
  }

  return { instantOn, twinOn };
}
