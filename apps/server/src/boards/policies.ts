import { requireInWorkspace, requireOwner } from '../billing/ownership.ts';
import { notAllowed } from '../http/refusal.ts';
import { requireAdmin, requireMember } from '../members/roles.ts';
import type { Policies } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';

export const boardPolicies: Policies = {
  boards: {
    async authorize(context, board) {
      const isNew = !(await findRow(context.db, 'boards', board.id));
      await (isNew ? requireOwner(context, board.workspaceId) : requireAdmin(context, board.id));
    },
    async create({ db }, board) {
      await requireInWorkspace(db, board.workspaceId, { table: 'projects', id: board.projectId });
      return board;
    },
    update: { fields: ['name', 'shelfDaysAhead', 'doneColumnId'] },
  },

  columns: {
    authorize: (context, column) => requireAdmin(context, column.boardId),
    create: (_context, column) => column,
    update: { fields: ['name', 'position', 'sortRule'] },
  },

  cards: {
    authorize: (context, card) => requireMember(context, card.boardId),
    create: (_context, card) => card,
    update: {
      fields: [
        'columnId',
        'position',
        'title',
        'description',
        'priority',
        'dueDate',
        'tags',
        'assigneeIds',
        'deletedAt',
      ],
    },
  },

  subtasks: {
    authorize: (context, subtask) => requireMember(context, subtask.boardId),
    async create({ db }, subtask) {
      const card = await findRow(db, 'cards', subtask.cardId);
      if (card?.boardId !== subtask.boardId) throw notAllowed('Its card no longer exists.');
      return subtask;
    },
    update: { fields: ['title', 'position', 'doneAt', 'doneBy'] },
    delete: () => undefined,
  },
};
