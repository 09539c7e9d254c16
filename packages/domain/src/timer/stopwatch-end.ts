import type { Instant } from '../fields.ts';
import { InputError } from '../input-error.ts';
import { sessionOf } from './run-session.ts';
import type { RunLog } from './run-state.ts';

/** What a stopwatch records, given its real end. Throws an `InputError` if it cannot end then. */
export function stopwatchSecUntil(log: RunLog, end: Instant, now: Instant): number {
  if (end > now) throw new InputError('Choose a time that has passed');
  if (log.nextStartedAt && end > log.nextStartedAt) {
    throw new InputError('Choose a time before your next timer started');
  }

  const session = sessionOf({ ...log, actions: [...log.actions, { kind: 'end', at: end }] }, now);
  if (!session) throw new InputError('Choose a time at least a minute after it started');
  return session.durationSec;
}
