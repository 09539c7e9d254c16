import { billingScope, boardScope, type Invitation, type User } from '@focus/domain';

import { deleteRows, findRow } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { INVITATION_TABLES, type InvitationTable } from './tables.ts';

/** Deletes the invitations that have these values, and their invitees' copies. */
export async function closeInvitations(
  tx: SyncTransaction,
  table: InvitationTable,
  values: Partial<Invitation>,
): Promise<void> {
  const invitations = await tx.db
    .selectFrom(table)
    .selectAll()
    .where((where) => where.and(values))
    .execute();
  await deleteRows(tx, table, invitations);

  for (const { id } of invitations) {
    const received = await findRow(tx.db, 'received_invitations', id);
    if (received) await deleteRows(tx, 'received_invitations', [received]);
  }
}

/** Call this before deleting a board. */
export async function withdrawBoardInvitations(tx: SyncTransaction, boardId: string) {
  await tx.lock([boardScope(boardId)]);
  await closeInvitations(tx, 'board_invitations', { teamId: boardId });
}

/** Call this before deleting a workspace. It covers the workspace's boards too. */
export async function withdrawWorkspaceInvitations(tx: SyncTransaction, workspaceId: string) {
  await tx.lock([billingScope(workspaceId)]);
  await closeInvitations(tx, 'owner_invitations', { teamId: workspaceId });

  const boards = await tx.db
    .selectFrom('boards')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .execute();
  for (const board of boards) await withdrawBoardInvitations(tx, board.id);
}

/** Call this before deleting an account. It covers what the person sent, and what they were sent. */
export async function withdrawInvitationsOf(tx: SyncTransaction, user: Pick<User, 'id' | 'email'>) {
  for (const table of INVITATION_TABLES) {
    await closeInvitations(tx, table, { invitedBy: user.id });
    await closeInvitations(tx, table, { email: user.email });
  }
}
