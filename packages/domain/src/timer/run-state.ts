import { addMs, DAY_MS, laterOf, msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import { breakAfter } from './plan.ts';
import type { Run, RunAction } from './records.ts';

const PAUSE_LIMIT_MS = DAY_MS;

type Step = Pick<RunAction, 'kind' | 'at'>;

/** All that decides a run's state, apart from the present. */
export interface RunLog {
  run: Run;
  actions: Step[];
  /** When the same person's next run started, which ends this one. */
  nextStartedAt: Instant | null;
}

export interface RunState {
  status: 'running' | 'paused' | 'stopped' | 'finished';
  phase: 'focus' | 'shortBreak' | 'longBreak';
  phaseMs: number;
  remainingMs: number;
  focusedMs: number;
  /** When the state next changes with no action: the phase's end, or a pause's expiry. */
  changesAt: Instant | null;
}

/** How much of the run, focus and break together, had been used at `since`. */
interface Progress {
  status: RunState['status'];
  usedMs: number;
  since: Instant;
}

export function runStateAt(log: RunLog, now: Instant): RunState {
  const focusMs = log.run.focusSec * SECOND_MS;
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
  };
}

export function isActive({ status }: Pick<RunState, 'status'>): boolean {
  return status === 'running' || status === 'paused';
}

export function isFocusing(state: RunState): boolean {
  return isActive(state) && state.phase === 'focus';
}

/** Actions at the same instant take the order that bills least, whichever arrived first. */
const TIE_ORDER = { resume: 0, pause: 1, stop: 2 };

function stepsInOrder({ actions, nextStartedAt }: RunLog): Step[] {
  const steps = [...actions];
  if (nextStartedAt) steps.push({ kind: 'stop', at: nextStartedAt });

  return steps.sort((a, b) => msBetween(b.at, a.at) || TIE_ORDER[a.kind] - TIE_ORDER[b.kind]);
}

/** Lets time pass with no action. It never runs backwards. */
function advance(progress: Progress, to: Instant, totalMs: number): Progress {
  const since = laterOf(progress.since, to);
  const passedMs = msBetween(progress.since, since);

  if (progress.status === 'running') {
    const usedMs = Math.min(progress.usedMs + passedMs, totalMs);
    return { status: usedMs === totalMs ? 'finished' : 'running', usedMs, since };
  }
  if (progress.status === 'paused' && passedMs >= PAUSE_LIMIT_MS) {
    return { ...progress, status: 'stopped' };
  }
  return progress;
}

function take({ kind, at }: Step, progress: Progress): Progress {
  if (!isActive(progress)) return progress;

  switch (kind) {
    case 'stop':
      return { ...progress, status: 'stopped' };
    case 'pause':
      return { ...progress, status: 'paused' };
    case 'resume':
      return { ...progress, status: 'running', since: laterOf(progress.since, at) };
  }
}

function nextChange({ status, since }: Progress, remainingMs: number): Instant | null {
  if (status === 'running') return addMs(since, remainingMs);
  if (status === 'paused') return addMs(since, PAUSE_LIMIT_MS);
  return null;
}
