export * from './board-time.ts';
export * from './card-time.ts';
export * from './entry-actions.ts';
export type { ListedEntry } from './entry-days.ts';
export * from './entry-queries.ts';
export * from './export-timesheet.ts';
export * from './timesheet-filter.ts';
export * from './timesheet-queries.ts';
