import { query } from '../store/query.ts';

/** The workspaces that the person owns, with the one that they have had longest first. */
export const ownedWorkspaces = () =>
  query({
    key: ['ownedWorkspaces'],
    watch: { workspaces: true, owners: true },
    read: ({ db, userId }) =>
      db
        .selectFrom('workspaces')
        .innerJoin('owners', 'owners.workspaceId', 'workspaces.id')
        .select(['workspaces.id', 'businessName', 'timeZone'])
        .where('owners.userId', '=', userId)
        .orderBy('owners.joinedAt')
        .execute(),
  });
