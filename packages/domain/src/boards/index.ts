export * from './positions.ts';
export * from './records.ts';
