export * from './timer-actions.ts';
export * from './timer-settings.ts';
export type { TimerView } from './watch-timer.ts';
