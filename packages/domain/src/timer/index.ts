export * from './plan.ts';
export * from './records.ts';
export * from './run-session.ts';
export * from './run-state.ts';
export * from './stopwatch-end.ts';
export * from './timer-face.ts';
export * from './timer-notice.ts';
export * from './timings.ts';
