export * from './plan.ts';
export * from './records.ts';
export * from './run-session.ts';
export * from './run-state.ts';
