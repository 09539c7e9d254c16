import { STOPWATCH_LIMIT_SEC, type Run, type TimerSettings } from './records.ts';

/** The lengths that a new run keeps, whatever happens to the settings later. */
export type RunPlan = Pick<Run, 'mode' | 'cycle' | 'longBreakEvery' | 'focusSec' | 'breakSec'>;

export const STOPWATCH_PLAN: RunPlan = {
  mode: 'stopwatch',
  cycle: 1,
  longBreakEvery: 1,
  focusSec: STOPWATCH_LIMIT_SEC,
  breakSec: 0,
};

export function breakAfter({ cycle, longBreakEvery }: Pick<Run, 'cycle' | 'longBreakEvery'>) {
  return cycle % longBreakEvery === 0 ? 'longBreak' : 'shortBreak';
}

export function planPomodoro(settings: Omit<TimerSettings, 'id'>, cycle: number): RunPlan {
  const { longBreakEvery } = settings;
  const isLong = breakAfter({ cycle, longBreakEvery }) === 'longBreak';

  return {
    mode: 'pomodoro',
    cycle,
    longBreakEvery,
    focusSec: settings.focusMin * 60,
    breakSec: (isLong ? settings.longBreakMin : settings.shortBreakMin) * 60,
  };
}
