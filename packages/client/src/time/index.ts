export * from './board-time.ts';
export * from './card-time.ts';
export * from './entry-actions.ts';
export * from './timesheet-filter.ts';
