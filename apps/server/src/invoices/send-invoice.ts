import { derivedId, type Invoice, type SendInvoiceRequest } from '@focus/domain';

import { takeMailAllowance, type MailSender } from '../accounts/allowances.ts';
import type { Db } from '../db/connect.ts';
import { notSignedIn, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { deleteRows, findRow, insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { deliverInvoice } from './deliver-invoice.ts';
import { withLockedInvoice } from './owned-rows.ts';

type Sending = SendInvoiceRequest & MailSender;

export function sendInvoice(services: Services, request: Sending & { invoiceId: string }) {
  return withLockedInvoice(services, request, async (tx, invoice) => {
    if (invoice.voidedAt) throw new Refusal(409, 'A void invoice cannot be sent.');

    const { sequence, email } = request;
    const isAlike = (other: typeof email) =>
      other.kind === email.kind && other.recipient === email.recipient;

    const unseen = await deliveriesOf(tx.db, invoice.id)
      .where('sequence', '>=', sequence)
      .execute();
    if (unseen.some(isAlike)) return;
    if (unseen.length > 0) {
      throw new Refusal(409, 'This invoice has just been emailed. Look before sending it again.');
    }

    // The new email takes the place of one that is still waiting, or the client would get both.
    const replaced = (await queuedDeliveries(tx.db, invoice.id)).filter(isAlike);
    await deleteRows(tx, 'deliveries', replaced);
    await queueDelivery(tx, invoice, request);
  });
}

export async function queueDelivery(
  tx: SyncTransaction,
  { id: invoiceId, workspaceId }: Invoice,
  { userId, source, sequence, email }: Sending,
): Promise<void> {
  const { kind, recipient, ccEmails, message } = email;
  const workspace = await findRow(tx.db, 'workspaces', workspaceId);
  const sender = await findRow(tx.db, 'users', userId);
  if (!sender) throw notSignedIn();

  // Nobody has proved the business's address, so its copy counts as mail to someone else.
  const replyTo = workspace?.email ?? sender.email;
  const count = 1 + ccEmails.length + (replyTo === sender.email ? 0 : 1);
  await takeMailAllowance(tx, { userId, source, kind: 'invoice', count });

  const id = derivedId('delivery', invoiceId, String(sequence));
  await insertRows(tx, 'deliveries', [
    {
      id,
      workspaceId,
      invoiceId,
      sequence,
      kind,
      recipient,
      ccEmails,
      message,
      replyTo,
      state: 'queued',
      reason: null,
      changedAt: tx.now,
    },
  ]);
  await tx.enqueue({ job: deliverInvoice, data: { deliveryId: id } });
}

export const queuedDeliveries = (db: Db, invoiceId: string) =>
  deliveriesOf(db, invoiceId).where('state', '=', 'queued').execute();

const deliveriesOf = (db: Db, invoiceId: string) =>
  db.selectFrom('deliveries').selectAll().where('invoiceId', '=', invoiceId);
