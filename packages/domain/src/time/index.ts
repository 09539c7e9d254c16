export * from './format-duration.ts';
export * from './records.ts';
