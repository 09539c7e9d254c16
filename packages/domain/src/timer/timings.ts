import { addMs, msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import { firstName } from '../wording.ts';
import { STOPWATCH_PLAN, type RunPlan } from './plan.ts';
import type { Run, Timing } from './records.ts';
import { MIN_TIMED_SESSION_SEC } from './run-session.ts';
import type { RunState } from './run-state.ts';

/** What the board's members see of a run: nothing, unless its clock is running. */
export function timingOf(run: Run, state: RunState): Timing | undefined {
  if (state.status !== 'running') return undefined;

  const { boardId, cardId, userId, mode, startedAt, breakSec, cycle, longBreakEvery } = run;
  const phaseEndsAt = addMs(state.ranUntil, state.remainingMs);
  return {
    id: derivedId('timing', boardId, userId),
    boardId,
    cardId,
    userId,
    mode,
    startedAt,
    focusEndsAt: state.phase === 'focus' ? phaseEndsAt : addMs(phaseEndsAt, -state.phaseMs),
    breakSec,
    cycle,
    longBreakEvery,
  };
}

/** A device that is offline still holds timings whose time has run out. */
export function isStillTiming(timing: Timing, now: Instant): boolean {
  return now < addMs(timing.focusEndsAt, timing.breakSec * SECOND_MS);
}

/**
 * A run that reaches the break together with the teammate who started first.
 * There is none once too little of their focus is left to be recorded.
 */
export function planJoining(timings: Timing[], now: Instant): RunPlan | undefined {
  const secLeft = (timing: Timing) => Math.round(msBetween(now, timing.focusEndsAt) / SECOND_MS);
  const [first] = timings
    .filter((timing) => secLeft(timing) >= MIN_TIMED_SESSION_SEC)
    .sort((a, b) => msBetween(b.startedAt, a.startedAt));

  if (!first) return undefined;
  if (first.mode === 'stopwatch') return STOPWATCH_PLAN;

  const { mode, cycle, longBreakEvery, breakSec } = first;
  return { mode, cycle, longBreakEvery, breakSec, focusSec: secLeft(first) };
}

/** As "Theo", "Theo and Ines" or "Theo and 2 others". */
export function nameCoTimers(people: { displayName: string }[]): string {
  const names = people.map(({ displayName }) => firstName(displayName));
  return names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(' and ');
}
