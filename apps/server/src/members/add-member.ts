import { memberId, type Member } from '@focus/domain';

import { insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { grantProjectAccess } from './project-access.ts';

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
  await insertRows(tx, 'members', [await memberRow(tx, seat)]);
  await grantProjectAccess(tx, seat.boardId);
}
