import { memberId, type Member } from '@focus/domain';

import { insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { grantProjectAccess } from './project-access.ts';
import { closeInvitations } from './withdraw-invitations.ts';

type Seat = Pick<Member, 'boardId' | 'userId' | 'role'>;

/** The name and address come from the account, never from a device. */
export async function memberRow(
  tx: SyncTransaction,
  { boardId, userId, role }: Seat,
): Promise<Member> {
  const user = await tx.db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { id: memberId(boardId, userId), boardId, userId, role, ...user, joinedAt: tx.now };
}

export async function addMember(tx: SyncTransaction, seat: Seat): Promise<void> {
  const member = await memberRow(tx, seat);

  // An owner who inherits a board may still have an invitation to it.
  await closeInvitations(tx, 'board_invitations', { teamId: seat.boardId, email: member.email });
  await insertRows(tx, 'members', [member]);
  await grantProjectAccess(tx, seat.boardId);
}
