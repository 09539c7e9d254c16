import { billingScope, userScope, type DeleteAccountRequest, type User } from '@focus/domain';

import { invalid, notSignedIn, Refusal } from '../http/refusal.ts';
import { withdrawInvitationsOf } from '../members/withdraw-invitations.ts';
import type { Services } from '../services.ts';
import { findRow } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';
import { eraseScopes } from './erase-scopes.ts';
import { eraseWorkspace } from './erase-workspace.ts';
import { leaveWorkspaces } from './leave-workspaces.ts';
import { findLostBoards, soleWorkspaces } from './lost-boards.ts';

export function deleteAccount(services: Services, userId: string, request: DeleteAccountRequest) {
  return transact(services, [userScope(userId)], async (tx) => {
    const user = await findRow(tx.db, 'users', userId);
    if (!user) throw notSignedIn();
    if (user.email !== request.email) throw invalid('That is not this account’s email address.');

    // Of two owners who delete their accounts at once, the second then finds themselves alone.
    const owned = await tx.db
      .selectFrom('owners')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    await tx.lock(owned.map(({ workspaceId }) => billingScope(workspaceId)));

    const lostBoards = await findLostBoards(tx.db, userId);
    if (lostBoards.some(({ id }) => !request.lostBoardIds.includes(id))) {
      throw new Refusal(409, 'Someone has just joined one of your boards. Check the list again.');
    }

    for (const { workspaceId } of await soleWorkspaces(tx.db, userId).execute()) {
      await eraseWorkspace(tx, workspaceId);
    }
    await withdrawInvitationsOf(tx, user);
    await leaveWorkspaces(tx, user);
    await eraseScopes(tx, [userScope(userId)], () => eraseUser(tx, user));
  });
}

async function eraseUser(tx: SyncTransaction, { id: userId, email }: User): Promise<void> {
  const { db } = tx;

  const devices = await db
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  for (const device of devices) tx.publish({ type: 'signedOut', userId, deviceId: device.id });

  await db.deleteFrom('changes').where('userId', '=', userId).execute();
  await db.deleteFrom('allowances').where('holder', '=', userId).execute();
  await db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
  // Every other table of the person's own cascades from this row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
