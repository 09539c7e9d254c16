export * from './alerts.ts';
export * from './co-timers.ts';
export * from './push-token.ts';
export * from './start-actions.ts';
export * from './stopwatch-end.ts';
export * from './timer-actions.ts';
export * from './timer-card.ts';
export * from './timer-settings.ts';
export type { TimerView } from './watch-timer.ts';
