import { billingScope, OwnerRemoval, userScope } from '@focus/domain';

import { authenticate } from '../accounts/authenticate.ts';
import type { App } from '../http/create-http-app.ts';
import { notAllowed } from '../http/refusal.ts';
import { passBoardToAnOwner } from '../members/pass-board.ts';
import type { Services } from '../services.ts';
import { findRow } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';
import { createWorkspace } from './create-workspace.ts';
import { requireOwner } from './ownership.ts';
import { releaseOwner } from './release-owner.ts';

export function ownerRoutes(app: App, services: Services): void {
  app.post('/api/owners/remove', { schema: { body: OwnerRemoval } }, async (request) => {
    const { userId } = await authenticate(services, request);
    const removal = request.body;

    // Their own scope is locked too, or two workspaces could each let them go as not their last.
    const scopes = [userScope(removal.userId), billingScope(removal.workspaceId)];
    await transact(services, scopes, async (tx) => {
      await requireOwner({ db: tx.db, userId }, removal.workspaceId);
      await removeOwner(tx, removal);
    });
    return {};
  });
}

async function removeOwner(tx: SyncTransaction, { workspaceId, userId }: OwnerRemoval) {
  const owners = await tx.db
    .selectFrom('owners')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const leaving = owners.find((owner) => owner.userId === userId);
  if (!leaving) return;
  if (owners.length === 1) throw notAllowed('A business needs an owner. Add another one first.');

  await releaseOwner(tx, leaving);
  await passOnBoards(tx, leaving);
  await ensureAWorkspace(tx, userId);
}

/** They stay on their boards and can go on billing time there, so an owner must be able to end that. */
async function passOnBoards(tx: SyncTransaction, { workspaceId, userId }: OwnerRemoval) {
  const seats = await tx.db
    .selectFrom('members')
    .innerJoin('boards', 'boards.id', 'members.boardId')
    .select('boardId')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();

  for (const { boardId } of seats) await passBoardToAnOwner(tx, boardId);
}

/** Everyone owns a workspace, so that a new board or client always has somewhere to go. */
async function ensureAWorkspace(tx: SyncTransaction, userId: string): Promise<void> {
  const owned = await tx.db
    .selectFrom('owners')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const user = await findRow(tx.db, 'users', userId);
  if (user && !owned) await createWorkspace(tx, user);
}
