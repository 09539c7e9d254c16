/**
 * Every synced row lives in one scope, and a person reads all of a scope or none of it.
 * The kinds are listed in the order in which the server locks them.
 */
export const SCOPE_KINDS = ['user', 'billing', 'time', 'project', 'board'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

/** A kind and its ids, joined by colons. */
export type Scope = string;

/** A version for each scope. A scope's version counts the transactions that wrote to it. */
export type Versions = Record<Scope, number>;

export const userScope = (userId: string): Scope => `user:${userId}`;
export const billingScope = (workspaceId: string): Scope => `billing:${workspaceId}`;
export const boardScope = (boardId: string): Scope => `board:${boardId}`;
export const timeScope = (workspaceId: string, userId: string): Scope =>
  `time:${workspaceId}:${userId}`;

export function splitScope(scope: Scope): { kind: ScopeKind | undefined; ids: string[] } {
  const [name, ...ids] = scope.split(':');
  return { kind: SCOPE_KINDS.find((kind) => kind === name), ids };
}
