import { addMs, DAY_MS, HOUR_MS, laterOf, msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import { MAX_SESSION_SEC } from '../time/records.ts';
import { breakAfter } from './plan.ts';
import type { Run, RunAction } from './records.ts';

/** How long a run waits for a tap before it stops by itself. */
const WAIT_LIMIT_MS = { paused: DAY_MS, finished: HOUR_MS };

type Step = Pick<RunAction, 'kind' | 'at'>;

/** All that decides a run's state, apart from the present. */
export interface RunLog {
  run: Run;
  actions: Step[];
  /** When the same person's next run started, which ends this one. */
  nextStartedAt: Instant | null;
}

export interface RunState {
  /** A finished run has used all of its time, and waits for the tap that starts the next. */
  status: 'running' | 'paused' | 'stopped' | 'finished';
  phase: 'focus' | 'shortBreak' | 'longBreak';
  phaseMs: number;
  remainingMs: number;
  focusedMs: number;
  /** When the state next changes with no action: the phase's end, or a wait's. */
  changesAt: Instant | null;
  /** The last moment at which its clock was running. */
  ranUntil: Instant;
}

/** How much of the run, focus and break together, had been used at `since`. */
interface Progress {
  status: RunState['status'];
  usedMs: number;
  since: Instant;
}

export function runStateAt(log: RunLog, now: Instant): RunState {
  const focusMs = (hasRealEnd(log) ? MAX_SESSION_SEC : log.run.focusSec) * SECOND_MS;
  const totalMs = focusMs + log.run.breakSec * SECOND_MS;

  let progress: Progress = { status: 'running', usedMs: 0, since: log.run.startedAt };
  for (const step of stepsInOrder(log)) {
    progress = take(step, advance(progress, step.at, totalMs));
  }
  progress = advance(progress, now, totalMs);

  const isFocus = progress.usedMs < focusMs || log.run.breakSec === 0;
  const remainingMs = (isFocus ? focusMs : totalMs) - progress.usedMs;

  return {
    status: progress.status,
    phase: isFocus ? 'focus' : breakAfter(log.run),
    phaseMs: isFocus ? focusMs : totalMs - focusMs,
    remainingMs,
    focusedMs: Math.min(progress.usedMs, focusMs),
    changesAt: nextChange(progress, remainingMs),
    ranUntil: progress.since,
  };
}

function hasRealEnd({ run, actions }: RunLog): boolean {
  return run.mode === 'stopwatch' && actions.some(({ kind }) => kind === 'end');
}

export function isActive({ status }: Pick<RunState, 'status'>): boolean {
  return status === 'running' || status === 'paused';
}

export function isFocusing(state: RunState): boolean {
  return isActive(state) && state.phase === 'focus';
}

/** Actions at the same instant take the order that bills least, whichever arrived first. */
const TIE_ORDER = { resume: 0, pause: 1, stop: 2, end: 2 };

function stepsInOrder({ actions, nextStartedAt }: RunLog): Step[] {
  const steps = [...actions];
  if (nextStartedAt) steps.push({ kind: 'stop', at: nextStartedAt });

  return steps.sort((a, b) => msBetween(b.at, a.at) || TIE_ORDER[a.kind] - TIE_ORDER[b.kind]);
}

/** Lets time pass with no action. It never runs backwards. */
function advance(progress: Progress, to: Instant, totalMs: number): Progress {
  const passedMs = Math.max(0, msBetween(progress.since, to));

  if (progress.status === 'running') {
    const usedMs = Math.min(progress.usedMs + passedMs, totalMs);
    const since = addMs(progress.since, usedMs - progress.usedMs);
    if (usedMs < totalMs) return { status: 'running', usedMs, since };
    return advance({ status: 'finished', usedMs, since }, to, totalMs);
  }
  if (progress.status !== 'stopped' && passedMs >= WAIT_LIMIT_MS[progress.status]) {
    return { ...progress, status: 'stopped' };
  }
  return progress;
}

function take({ kind, at }: Step, progress: Progress): Progress {
  if (kind === 'stop' || kind === 'end') return { ...progress, status: 'stopped' };
  if (!isActive(progress)) return progress;
  if (kind === 'pause') return { ...progress, status: 'paused' };
  return { ...progress, status: 'running', since: laterOf(progress.since, at) };
}

function nextChange({ status, since }: Progress, remainingMs: number): Instant | null {
  if (status === 'stopped') return null;
  return addMs(since, status === 'running' ? remainingMs : WAIT_LIMIT_MS[status]);
}
