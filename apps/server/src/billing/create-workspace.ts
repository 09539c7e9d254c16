import { randomUUID } from 'node:crypto';

import { ownerId, type User } from '@focus/domain';

import { insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

export async function createWorkspace(tx: SyncTransaction, user: User): Promise<void> {
  const workspaceId = randomUUID();
  const { id: userId, displayName, email, timeZone } = user;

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
  await insertRows(tx, 'owners', [
    { id: ownerId(workspaceId, userId), workspaceId, userId, displayName, email, joinedAt: tx.now },
  ]);
}
