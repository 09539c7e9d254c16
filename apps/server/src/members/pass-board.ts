import { boardScope, memberId } from '@focus/domain';

import { findRow, updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { addMember } from './add-member.ts';

/** Makes the longest-standing owner an admin of the board, unless one of the owners is already. */
export async function passBoardToAnOwner(tx: SyncTransaction, boardId: string): Promise<void> {
  await tx.lock([boardScope(boardId)]);

  const { userId } = await tx.db
    .selectFrom('boards')
    .innerJoin('owners', 'owners.workspaceId', 'boards.workspaceId')
    .leftJoin('members as admins', (join) =>
      join
        .onRef('admins.boardId', '=', 'boards.id')
        .onRef('admins.userId', '=', 'owners.userId')
        .on('admins.role', '=', 'admin'),
    )
    .select('owners.userId')
    .where('boards.id', '=', boardId)
    .orderBy('admins.role', (order) => order.asc().nullsLast())
    .orderBy('owners.joinedAt')
    .executeTakeFirstOrThrow();

  const seat = await findRow(tx.db, 'members', memberId(boardId, userId));
  if (!seat) await addMember(tx, { boardId, userId, role: 'admin' });
  else if (seat.role !== 'admin') await updateRows(tx, 'members', [seat], { role: 'admin' });
}
