import { boardScope, type Member } from '@focus/domain';
import { sql } from 'kysely';

import { updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { endProjectAccess } from './project-access.ts';
import { closeInvitations } from './withdraw-invitations.ts';

type Seat = Pick<Member, 'boardId' | 'userId'>;

/** Ends all that someone has on a board but their own row. Their recorded time stays. */
export async function releaseMember(tx: SyncTransaction, seat: Seat): Promise<void> {
  await tx.lock([boardScope(seat.boardId)]);

  await unassign(tx, seat);
  await endProjectAccess(tx, seat);
  // An invitation to another address of their own would let them back in.
  await closeInvitations(tx, 'board_invitations', { teamId: seat.boardId, invitedBy: seat.userId });
}

async function unassign(tx: SyncTransaction, { boardId, userId }: Seat): Promise<void> {
  const assigned = await tx.db
    .selectFrom('cards')
    .selectAll()
    .where('boardId', '=', boardId)
    .where(sql<boolean>`"assigneeIds" ? ${userId}`)
    .execute();

  // One statement for each set of assignees, however many cards share it.
  for (const cards of Map.groupBy(assigned, (card) => card.assigneeIds.join()).values()) {
    const assigneeIds = cards[0]?.assigneeIds.filter((id) => id !== userId);
    await updateRows(tx, 'cards', cards, { assigneeIds });
  }
}
