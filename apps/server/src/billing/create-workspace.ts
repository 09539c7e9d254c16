import { randomUUID } from 'node:crypto';

import { ownerId, type User } from '@focus/domain';

import { insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

export async function createWorkspace(tx: SyncTransaction, user: User): Promise<void> {
  const workspaceId = randomUUID();
  const { email, timeZone } = user;

  await insertRows(tx, 'workspaces', [
    {
      id: workspaceId,
      timeZone,
      businessName: '',
      tagline: '',
      email,
      address: '',
      country: null,
      taxId: '',
      paymentInstructions: '',
      invoiceNotes: '',
      logo: null,
      invoicePrefix: 'INV-',
      nextInvoiceNumber: 1,
      isNumberConfirmed: true,
      createdAt: tx.now,
    },
  ]);
  await addOwner(tx, workspaceId, user);
}

export async function addOwner(
  tx: SyncTransaction,
  workspaceId: string,
  user: User,
): Promise<void> {
  const { id: userId, displayName, email } = user;

  await insertRows(tx, 'owners', [
    { id: ownerId(workspaceId, userId), workspaceId, userId, displayName, email, joinedAt: tx.now },
  ]);
  tx.publish({ type: 'accessChanged', userId });
}
