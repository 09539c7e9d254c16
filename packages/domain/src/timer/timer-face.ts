import { SECOND_MS } from '../calendar/instants.ts';
import { formatTimerDigits } from '../time/format-duration.ts';
import type { RunPlan } from './plan.ts';
import type { RunState } from './run-state.ts';

const PHASE_NAMES = { focus: 'Focus', shortBreak: 'Short break', longBreak: 'Long break' };

export const TIMER_CONTROL_LABELS = {
  stop: 'Stop',
  pause: 'Pause',
  resume: 'Resume',
  skipBreak: 'Skip break',
  nextFocus: 'Start focus',
};
export type TimerControl = keyof typeof TIMER_CONTROL_LABELS;

export function isTimerControl(name: string): name is TimerControl {
  return Object.hasOwn(TIMER_CONTROL_LABELS, name);
}

/** What a timer reads, on a screen and in a notification alike. */
export interface TimerFace {
  phaseName: string;
  isBreak: boolean;
  isPaused: boolean;
  /** The time left, or a stopwatch's time so far. */
  digits: string;
  /** The part of the phase that is left. A stopwatch's goes round once an hour. */
  fraction: number;
  /** Where it stands on the way to the long break. A stopwatch has no cycles. */
  cycles: { done: number; count: number; caption: string } | null;
  /** The main one comes last. */
  controls: TimerControl[];
}

type Reading = Pick<RunState, 'status' | 'phase' | 'phaseMs' | 'remainingMs'>;

export function timerFaceOf(plan: RunPlan, reading: Reading): TimerFace {
  const { status, phase, phaseMs, remainingMs } = reading;
  const isBreak = phase !== 'focus';
  const shared = { isBreak, isPaused: status === 'paused', controls: controlsFor(reading) };

  if (plan.mode === 'stopwatch') {
    const elapsedSec = Math.floor((phaseMs - remainingMs) / SECOND_MS);
    return {
      ...shared,
      phaseName: 'Stopwatch',
      digits: formatTimerDigits(elapsedSec),
      fraction: (elapsedSec % 3600) / 3600,
      cycles: null,
    };
  }
  return {
    ...shared,
    phaseName: status === 'finished' ? 'Break over' : PHASE_NAMES[phase],
    digits: formatTimerDigits(Math.ceil(remainingMs / SECOND_MS)),
    fraction: remainingMs / phaseMs,
    cycles: cyclesOf(plan, isBreak),
  };
}

/** The face of a timer that has yet to start. */
export function startingFaceOf(plan: RunPlan): TimerFace {
  const phaseMs = plan.focusSec * SECOND_MS;
  return timerFaceOf(plan, { status: 'stopped', phase: 'focus', phaseMs, remainingMs: phaseMs });
}

function controlsFor({ status, phase }: Reading): TimerControl[] {
  if (status === 'stopped') return [];
  if (status === 'finished') return phase === 'focus' ? [] : ['stop', 'nextFocus'];

  const toggle = status === 'paused' ? 'resume' : 'pause';
  return phase === 'focus' ? ['stop', toggle] : ['stop', toggle, 'skipBreak'];
}

function cyclesOf({ cycle, longBreakEvery: count }: RunPlan, isBreak: boolean) {
  const current = ((cycle - 1) % count) + 1;
  return isBreak
    ? { done: current, count, caption: `Cycle ${(current % count) + 1} is next` }
    : { done: current - 1, count, caption: `Cycle ${current} of ${count}` };
}
