import { formatInvoiceNumber, Workspace } from '@focus/domain';

import { invalid } from '../http/refusal.ts';
import { updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

/** The workspace's billing scope must be locked. A new prefix starts a series of its own. */
export async function takeNextNumber(tx: SyncTransaction, workspace: Workspace) {
  const numberPrefix = workspace.invoicePrefix;
  const issued = tx.db.selectFrom('invoices').where('workspaceId', '=', workspace.id);

  // A device that has been offline can set the next number back to one that is used by now.
  const { highest } = await issued
    .select(({ fn }) => fn.max<number | null>('sequence').as('highest'))
    .where('numberPrefix', '=', numberPrefix)
    .executeTakeFirstOrThrow();
  const sequence = Math.max(workspace.nextInvoiceNumber, (highest ?? 0) + 1);
  const number = formatInvoiceNumber(numberPrefix, sequence);
  const nextInvoiceNumber = sequence + 1;

  // Two series can meet: A1 with 0001 reads the same as A with 10001.
  const namesake = await issued.select('id').where('number', '=', number).executeTakeFirst();
  if (namesake || !Workspace.get('nextInvoiceNumber').allows(nextInvoiceNumber)) {
    throw invalid(`${number} cannot be used. Change the numbering in the business profile.`);
  }

  await updateRows(tx, 'workspaces', [workspace], { nextInvoiceNumber });
  return { number, numberPrefix, sequence };
}
