export * from './new-project.ts';
export * from './workspaces.ts';
