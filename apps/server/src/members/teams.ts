import {
  billingScope,
  boardScope,
  businessLabel,
  type Invitation,
  type Scope,
  type User,
} from '@focus/domain';

import { addOwner } from '../billing/create-workspace.ts';
import { requireOwner } from '../billing/ownership.ts';
import type { Db } from '../db/connect.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { addMember } from './add-member.ts';
import { requireAdmin } from './roles.ts';
import type { InvitationTable } from './tables.ts';

/** What differs between an invitation to a board and one to own a workspace. */
interface Team {
  scope: Scope;
  invitationTable: InvitationTable;
  requireInviter: (who: { db: Db; userId: string }) => Promise<void>;
  describe: (db: Db) => Promise<{ name: string; emails: string[] }>;
  seat: (tx: SyncTransaction, user: User) => Promise<void>;
}

export function teamOf({ teamId, role }: Pick<Invitation, 'teamId' | 'role'>): Team {
  if (role === 'owner') {
    return {
      scope: billingScope(teamId),
      invitationTable: 'owner_invitations',
      requireInviter: (who) => requireOwner(who, teamId),
      describe: (db) => describeWorkspace(db, teamId),
      seat: (tx, user) => addOwner(tx, teamId, user),
    };
  }
  return {
    scope: boardScope(teamId),
    invitationTable: 'board_invitations',
    requireInviter: (who) => requireAdmin(who, teamId),
    describe: (db) => describeBoard(db, teamId),
    seat: (tx, user) => addMember(tx, { boardId: teamId, userId: user.id, role }),
  };
}

async function describeBoard(db: Db, boardId: string) {
  const members = await db
    .selectFrom('members')
    .innerJoin('boards', 'boards.id', 'members.boardId')
    .select(['boards.name', 'members.email'])
    .where('boardId', '=', boardId)
    .execute();
  return { name: members[0]?.name ?? '', emails: members.map(({ email }) => email) };
}

async function describeWorkspace(db: Db, workspaceId: string) {
  const owners = await db
    .selectFrom('owners')
    .innerJoin('workspaces', 'workspaces.id', 'owners.workspaceId')
    .select(['businessName', 'displayName', 'owners.email'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('joinedAt')
    .execute();

  const [first] = owners;
  return {
    name: first ? businessLabel(first.businessName, first.displayName) : '',
    emails: owners.map(({ email }) => email),
  };
}
