import type { Member, User } from '@focus/domain';

import { releaseOwner } from '../billing/release-owner.ts';
import { addMember } from '../members/add-member.ts';
import { releaseMember } from '../members/release-member.ts';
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
    await keepAnAdmin(tx, seat);
  }

  const people = await tx.db
    .selectFrom('people')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  await updateRows(tx, 'people', people, { displayName: 'Former member' });
}

/** A board with no admin left passes to the workspace's longest-standing owner. */
async function keepAnAdmin(tx: SyncTransaction, { boardId }: Member): Promise<void> {
  const members = await tx.db
    .selectFrom('members')
    .selectAll()
    .where('boardId', '=', boardId)
    .execute();
  if (members.some(({ role }) => role === 'admin')) return;

  const { userId } = await tx.db
    .selectFrom('owners')
    .innerJoin('boards', 'boards.workspaceId', 'owners.workspaceId')
    .select('userId')
    .where('boards.id', '=', boardId)
    .orderBy('joinedAt')
    .executeTakeFirstOrThrow();

  const seat = members.find((member) => member.userId === userId);
  if (seat) await updateRows(tx, 'members', [seat], { role: 'admin' });
  else await addMember(tx, { boardId, userId, role: 'admin' });
}
