import { BOARD_NEEDS_AN_ADMIN, type Member } from '@focus/domain';

import { requireOwner } from '../billing/ownership.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';
import { memberRow } from './add-member.ts';
import { grantProjectAccess } from './project-access.ts';
import { releaseMember } from './release-member.ts';
import { hasAdmin, requireAdmin } from './roles.ts';
import { closeInvitations } from './withdraw-invitations.ts';

export const memberPolicies: Policies = {
  members: {
    async authorize(context, member) {
      if (member.userId !== context.userId) await requireAdmin(context, member.boardId);
    },
    create: seatFounder,
    update: { fields: ['role'], check: (context, member) => requireAdmin(context, member.boardId) },
    delete: releaseMember,
    async afterWrite(context, { before, after }) {
      if (before) await requireAnAdmin(context, before.boardId);
      else if (after) await grantProjectAccess(context, after.boardId);

      // An invitation to another address of their own would make them an admin again.
      if (after?.role === 'member') {
        const { boardId: teamId, userId: invitedBy } = after;
        await closeInvitations(context, 'board_invitations', { teamId, invitedBy });
      }
    },
  },
};

/** A device adds only a new board's first admin. Everyone else joins by invitation. */
async function seatFounder(context: WriteContext, { boardId }: Member): Promise<Member> {
  const board = await findRow(context.db, 'boards', boardId);
  if (!board || (await hasAdmin(context, boardId)))
    throw notAllowed('People join a board by invitation.');

  await requireOwner(context, board.workspaceId);
  return memberRow(context, { boardId, userId: context.userId, role: 'admin' });
}

async function requireAnAdmin(context: WriteContext, boardId: string): Promise<void> {
  if (!(await hasAdmin(context, boardId))) throw notAllowed(BOARD_NEEDS_AN_ADMIN);
}
