export * from './board-actions.ts';
export * from './board-queries.ts';
export * from './card-actions.ts';
export * from './card-queries.ts';
export * from './subtasks.ts';
