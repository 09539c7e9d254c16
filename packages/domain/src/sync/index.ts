export * from './api-errors.ts';
export * from './changes.ts';
export * from './derived-id.ts';
export * from './merge.ts';
export * from './protocol.ts';
export * from './scopes.ts';
export * from './tables.ts';
