import { ownedWorkspaces } from '@focus/client';

import { useQuery } from './use-query';

/** Undefined for the moment before it has been read. */
export function useIsOwner(workspaceId: string | undefined): boolean | undefined {
  return useQuery(ownedWorkspaces())?.some(({ id }) => id === workspaceId);
}
