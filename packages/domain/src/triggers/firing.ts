import { dayOf } from '../calendar/days.ts';
import { HOUR_MS, msBetween } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import type { Trigger } from './records.ts';

const HEART_RATE_GAP_MS = 2 * HOUR_MS;

/** Once a day by the user's date. A heart rate comes and goes, so those wait two hours instead. */
export function mayTriggerFire(
  { isEnabled, condition, lastFiredAt }: Pick<Trigger, 'isEnabled' | 'condition' | 'lastFiredAt'>,
  { now, timeZone }: { now: Instant; timeZone: string },
): boolean {
  if (!isEnabled) return false;
  if (lastFiredAt === null) return true;

  if (condition.type === 'hrAbove' || condition.type === 'hrBelow') {
    return msBetween(lastFiredAt, now) >= HEART_RATE_GAP_MS;
  }
  return dayOf(lastFiredAt, timeZone) < dayOf(now, timeZone);
}
