import type { User } from '@focus/domain';

import { releaseOwner } from '../billing/release-owner.ts';
import { passBoardToAnOwner } from '../members/pass-board.ts';
import { releaseMember } from '../members/release-member.ts';
import { hasAdmin } from '../members/roles.ts';
import { deleteRows, updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

/** Takes a person out of the workspaces that outlive their account. Their time stays, unnamed. */
export async function leaveWorkspaces(tx: SyncTransaction, user: User): Promise<void> {
  const owned = await tx.db
    .selectFrom('owners')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  for (const owner of owned) await releaseOwner(tx, owner);

  const seats = await tx.db
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  for (const seat of seats) {
    await releaseMember(tx, seat);
    await deleteRows(tx, 'members', [seat]);
    if (!(await hasAdmin(tx, seat.boardId))) await passBoardToAnOwner(tx, seat.boardId);
  }

  const people = await tx.db
    .selectFrom('people')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  await updateRows(tx, 'people', people, { displayName: 'Former member' });
}
