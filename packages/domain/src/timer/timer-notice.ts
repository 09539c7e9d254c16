import { addMs, SECOND_MS } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import { formatDuration } from '../time/format-duration.ts';
import { isActive, runStateAt, type RunLog } from './run-state.ts';
import { timerFaceOf, type TimerFace } from './timer-face.ts';

/**
 * What the ongoing notification, the Live Activity and the tab's title show. Its times count from
 * the present, since the system draws them by its own clock and not by the corrected one.
 */
export interface TimerNotice extends TimerFace {
  runId: string;
  title: string;
  subtitle: string;
  countsDown: boolean;
  elapsedMs: number;
  remainingMs: number;
  /** What takes its place when the phase ends, for a system that will not wake the app then. */
  following: TimerNotice | null;
}

export function timerNoticeOf(log: RunLog, now: Instant): TimerNotice | null {
  const state = runStateAt(log, now);
  if (!isActive(state)) return null;

  const face = timerFaceOf(log.run, state);
  const detail = face.isPaused ? `Paused at ${face.digits}` : face.cycles?.caption;
  return {
    ...face,
    runId: log.run.id,
    title: log.run.task,
    subtitle: detail ? `${face.phaseName} · ${detail}` : face.phaseName,
    countsDown: log.run.mode === 'pomodoro',
    elapsedMs: state.phaseMs - state.remainingMs,
    remainingMs: state.remainingMs,
    following: face.isPaused ? null : timerNoticeOf(log, addMs(state.ranUntil, state.remainingMs)),
  };
}

export const TIMER_ALARM_IDS = ['timer-focus-end', 'timer-break-end'] as const;

export interface TimerAlarm {
  id: (typeof TIMER_ALARM_IDS)[number];
  inMs: number;
  title: string;
  body: string;
}

/** The phase ends that lie ahead, if nobody touches the timer. */
export function timerAlarmsOf(log: RunLog, now: Instant): TimerAlarm[] {
  const { status, phase, remainingMs } = runStateAt(log, now);
  if (status !== 'running') return [];

  const { mode, task, focusSec, breakSec } = log.run;
  const focusEnd = { id: 'timer-focus-end', inMs: remainingMs } as const;
  if (mode === 'stopwatch') {
    const title = `Stopwatch stopped at ${formatDuration(focusSec)}`;
    return [{ ...focusEnd, title, body: `When did you finish ${task}?` }];
  }

  const breakEnd = {
    id: 'timer-break-end',
    title: 'Break over',
    body: `Start the next focus on ${task} when you are ready.`,
  } as const;
  if (phase !== 'focus') return [{ ...breakEnd, inMs: remainingMs }];

  const body = `Take a ${formatDuration(breakSec)} break from ${task}.`;
  return [
    { ...focusEnd, title: 'Focus done', body },
    { ...breakEnd, inMs: remainingMs + breakSec * SECOND_MS },
  ];
}
