import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { updateRows } from '../sync/rows.ts';
import { applyLateActions } from '../timer/record-session.ts';
import { lockAllTime, withLockedInvoice } from './owned-rows.ts';
import { queuedDeliveries } from './send-invoice.ts';

/** The invoice keeps its number and its PDF, and its time can be billed again. */
export function voidInvoice(services: Services, request: { userId: string; invoiceId: string }) {
  return withLockedInvoice(services, request, async (tx, invoice) => {
    if (invoice.voidedAt) return;

    // Money that has come in must not drop out of the books with the invoice.
    const payment = await tx.db
      .selectFrom('payments')
      .select('id')
      .where('invoiceId', '=', invoice.id)
      .executeTakeFirst();
    if (payment) throw new Refusal(409, 'This invoice has payments. Remove them to void it.');

    await lockAllTime(tx, invoice.workspaceId);
    const sessions = await tx.db
      .selectFrom('sessions')
      .selectAll()
      .where('invoiceId', '=', invoice.id)
      .execute();

    await updateRows(tx, 'sessions', sessions, { invoiceId: null });
    await applyLateActions(tx, sessions);
    await updateRows(tx, 'invoices', [invoice], { voidedAt: tx.now });
    await updateRows(tx, 'deliveries', await queuedDeliveries(tx.db, invoice.id), {
      state: 'failed',
      reason: 'The invoice was voided first.',
      changedAt: tx.now,
    });
  });
}
