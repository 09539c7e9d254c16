export * from './currency-totals.ts';
export * from './numbers.ts';
export * from './records.ts';
export * from './time-lines.ts';
