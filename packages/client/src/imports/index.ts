export * from './import-actions.ts';
export * from './import-queries.ts';
export * from './read-import-file.ts';
