import type { Board } from '@focus/domain';

import { requireInWorkspace, requireOwner } from '../billing/ownership.ts';
import { grantProjectAccess } from '../members/project-access.ts';
import { requireAdmin } from '../members/roles.ts';
import { withdrawBoardInvitations } from '../members/withdraw-invitations.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';
import { handOverCards, refuseForeignColumn } from './columns.ts';

export const boardPolicies: Policies = {
  boards: {
    async authorize(context, board) {
      const isNew = !(await findRow(context.db, 'boards', board.id));
      await (isNew ? requireOwner(context, board.workspaceId) : requireAdmin(context, board.id));
    },
    async create(context, board) {
      await checkReferences(context, board);
      return board;
    },
    update: {
      fields: ['name', 'shelfDaysAhead', 'doneColumnId', 'projectId'],
      async check(context, before, after) {
        if (after.projectId !== before.projectId) await requireOwner(context, after.workspaceId);
        await checkReferences(context, after);
      },
    },
    async delete(context, board) {
      await withdrawBoardInvitations(context, board.id);
      await tellMembers(context, board);
    },
    async afterWrite(context, { before, after }) {
      if (before && after && after.projectId !== before.projectId) {
        await grantProjectAccess(context, after.id);
      }
    },
  },

  columns: {
    authorize: (context, column) => requireAdmin(context, column.boardId),
    create: (_context, column) => column,
    update: { fields: ['name', 'position', 'sortRule'] },
    delete: handOverCards,
  },
};

async function checkReferences({ db }: WriteContext, board: Board): Promise<void> {
  await requireInWorkspace(db, board.workspaceId, { table: 'projects', id: board.projectId });
  await refuseForeignColumn(db, board.id, board.doneColumnId);
}

/**
 * The board's rows go with it, and devices drop its scope. The members keep their right to record
 * on the project: time that is still on their devices is never refused because a board is gone.
 */
async function tellMembers(context: WriteContext, board: Board): Promise<void> {
  const members = await context.db
    .selectFrom('members')
    .select('userId')
    .where('boardId', '=', board.id)
    .execute();

  for (const { userId } of members) context.publish({ type: 'accessChanged', userId });
}
