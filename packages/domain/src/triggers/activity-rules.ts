import type { Instant } from '../fields.ts';
import { clockTimeOf } from '../time/entry-times.ts';

const SITTING_BELOW_STEPS = 100;
const SITTING_HOURS = { from: '08:00', until: '20:00' };

/** A total is null where the store has no data. */
export function reachesGoal(total: number | null, goal: number): boolean {
  return total !== null && total >= goal;
}

/**
 * A phone records nothing while its owner sits, and nothing while it lies in a drawer. Steps
 * earlier in the day tell the two apart.
 */
export function isSittingTooLong(
  steps: { earlierToday: number | null; inWindow: number | null },
  { now, timeZone }: { now: Instant; timeZone: string },
): boolean {
  const time = clockTimeOf(now, timeZone);
  if (time < SITTING_HOURS.from || time >= SITTING_HOURS.until) return false;

  return (steps.earlierToday ?? 0) > 0 && (steps.inWindow ?? 0) < SITTING_BELOW_STEPS;
}
