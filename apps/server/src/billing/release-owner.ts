import type { Owner } from '@focus/domain';

import { endOwnerAccess } from '../members/project-access.ts';
import { closeInvitations } from '../members/withdraw-invitations.ts';
import { deleteRows, findRow, updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

/** Ends someone's ownership. The caller makes sure that the workspace has another owner. */
export async function releaseOwner(tx: SyncTransaction, owner: Owner): Promise<void> {
  const { workspaceId, userId } = owner;

  await deleteRows(tx, 'owners', [owner]);
  await closeInvitations(tx, 'owner_invitations', { teamId: workspaceId, invitedBy: userId });
  await endOwnerAccess(tx, owner);

  // A business starts out with its founder's address, which gets a copy of every invoice.
  const workspace = await findRow(tx.db, 'workspaces', workspaceId);
  if (workspace?.email === owner.email)
    await updateRows(tx, 'workspaces', [workspace], { email: null });
}
