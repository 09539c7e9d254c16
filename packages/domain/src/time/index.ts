export * from './format-duration.ts';
export * from './range-presets.ts';
export * from './records.ts';
export * from './write-csv.ts';
