import type { Run, TimerSettings } from './records.ts';

export function breakAfter({ cycle, longBreakEvery }: Pick<Run, 'cycle' | 'longBreakEvery'>) {
  return cycle % longBreakEvery === 0 ? 'longBreak' : 'shortBreak';
}

/** The lengths that a new run keeps, whatever happens to the settings later. */
export function planPomodoro(settings: Omit<TimerSettings, 'id'>, cycle: number) {
  const { longBreakEvery } = settings;
  const isLong = breakAfter({ cycle, longBreakEvery }) === 'longBreak';

  return {
    mode: 'pomodoro',
    cycle,
    longBreakEvery,
    focusSec: settings.focusMin * 60,
    breakSec: (isLong ? settings.longBreakMin : settings.shortBreakMin) * 60,
  } as const;
}
