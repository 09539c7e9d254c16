export * from './invitations.ts';
export * from './member-actions.ts';
export * from './member-queries.ts';
