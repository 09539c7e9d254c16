import { billingScope, timeScope, type Invoice } from '@focus/domain';

import { isOwner } from '../billing/ownership.ts';
import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { findRow } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';

interface Asker {
  db: Db;
  userId: string;
}

export async function findOwned<Table extends 'drafts' | 'invoices'>(
  asker: Asker,
  table: Table,
  id: string,
) {
  const row = await findRow(asker.db, table, id);
  return row && (await isOwner(asker, row.workspaceId)) ? row : undefined;
}

/** Another business's row gets the same answer as none at all. */
export async function requireOwned<Table extends 'drafts' | 'invoices'>(
  asker: Asker,
  table: Table,
  id: string,
) {
  const row = await findOwned(asker, table, id);
  if (!row) throw new Refusal(404, 'That no longer exists, or is not yours to see.');
  return row;
}

/** Runs `work` on one of the person's invoices, as it stands once its workspace is locked. */
export async function withLockedInvoice(
  services: Services,
  { userId, invoiceId }: { userId: string; invoiceId: string },
  work: (tx: SyncTransaction, invoice: Invoice) => Promise<void>,
): Promise<void> {
  const { workspaceId } = await requireOwned({ db: services.db, userId }, 'invoices', invoiceId);

  await transact(services, [billingScope(workspaceId)], async (tx) =>
    work(tx, await requireOwned({ db: tx.db, userId }, 'invoices', invoiceId)),
  );
}

/** Holds everyone's time in the workspace still, so that none is edited between reading and billing. */
export async function lockAllTime(tx: SyncTransaction, workspaceId: string): Promise<void> {
  const people = await tx.db
    .selectFrom('people')
    .select('userId')
    .where('workspaceId', '=', workspaceId)
    .execute();
  await tx.lock(people.map(({ userId }) => timeScope(workspaceId, userId)));
}
