export * from './columns.ts';
export * from './positions.ts';
export * from './records.ts';
export * from './shelves.ts';
export * from './tags.ts';
