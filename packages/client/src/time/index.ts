export * from './entry-actions.ts';
