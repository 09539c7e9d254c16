import type { Card, Subtask } from '@focus/domain';

import { notAllowed } from '../http/refusal.ts';
import { requireMember, roleOn } from '../members/roles.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';
import { refuseForeignColumn } from './columns.ts';
import { deleteCardParts, stampDeletion } from './trash.ts';

export const cardPolicies: Policies = {
  cards: {
    authorize: (context, card) => requireMember(context, card.boardId),
    async create(context, card) {
      await checkCard(context, undefined, card);
      return { ...card, deletedAt: card.deletedAt && context.now };
    },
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
      check: checkCard,
    },
    async delete(context, card) {
      if (!card.deletedAt) throw notAllowed('Only a card in the Trash can be deleted forever.');
      await deleteCardParts(context, [card]);
    },
    async afterWrite(context, { before, after }) {
      if (before && after) await stampDeletion(context, before, after);
    },
  },

  subtasks: {
    authorize: (context, subtask) => requireMember(context, subtask.boardId),
    async create(context, subtask) {
      const card = await findRow(context.db, 'cards', subtask.cardId);
      if (card?.boardId !== subtask.boardId) throw notAllowed('Its card no longer exists.');

      checkTick(context, undefined, subtask);
      return subtask;
    },
    update: { fields: ['title', 'position', 'doneAt', 'doneBy'], check: checkTick },
    delete: () => undefined,
  },
};

/** Only what is new is checked, so a card that names a former member can still be edited. */
async function checkCard({ db }: WriteContext, before: Card | undefined, after: Card) {
  if (after.columnId !== before?.columnId) {
    await refuseForeignColumn(db, after.boardId, after.columnId);
  }

  const addedIds = after.assigneeIds.filter((userId) => !before?.assigneeIds.includes(userId));
  for (const userId of addedIds) {
    if (!(await roleOn({ db, userId }, after.boardId))) {
      throw notAllowed('Only people on the board can be assigned.');
    }
  }
}

function checkTick({ userId }: WriteContext, before: Subtask | undefined, after: Subtask): void {
  if (after.doneAt === before?.doneAt && after.doneBy === before.doneBy) return;

  if (after.doneBy !== (after.doneAt === null ? null : userId)) {
    throw notAllowed('A subtask can be ticked only in your own name.');
  }
}
