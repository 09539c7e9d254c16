export * from './clients.ts';
export * from './new-project.ts';
export * from './priced-unbilled-time.ts';
export * from './project-actions.ts';
export * from './project-queries.ts';
export * from './workspaces.ts';
