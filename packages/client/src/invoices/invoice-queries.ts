import {
  INVOICE_SUMMARY_FIELDS,
  invoiceStanding,
  writeInvoiceCsv,
  type Day,
  type Payment,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { query, rowsWhere, type ResultOf } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export type InvoiceView = NonNullable<ResultOf<typeof invoiceById>>;

/** Newest first. */
export const invoiceList = (today: Day) =>
  query({
    key: ['invoiceList', today],
    watch: { invoices: true, payments: true, deliveries: true },
    async read({ db }) {
      const invoices = await db
        .selectFrom('invoices')
        .select(INVOICE_SUMMARY_FIELDS)
        .select((invoice) =>
          invoice
            .selectFrom('deliveries')
            .select('state')
            .whereRef('invoiceId', '=', 'invoices.id')
            .orderBy('deliveries.sequence', 'desc')
            .limit(1)
            .as('deliveryState'),
        )
        .orderBy('issuedAt', 'desc')
        .orderBy('sequence', 'desc')
        .execute();

      const payments = new Map<string, Payment[]>(invoices.map(({ id }) => [id, []]));
      for (const payment of await db.selectFrom('payments').selectAll().execute()) {
        payments.get(payment.invoiceId)?.push(payment);
      }

      return invoices.map((invoice) => ({
        ...invoice,
        ...invoiceStanding(invoice, payments.get(invoice.id) ?? [], today),
      }));
    },
  });

export const invoiceById = (invoiceId: string, today: Day) =>
  query({
    key: ['invoiceById', invoiceId, today],
    watch: {
      invoices: rowsWhere((invoice) => invoice.id === invoiceId),
      payments: rowsWhere((payment) => payment.invoiceId === invoiceId),
      deliveries: rowsWhere((delivery) => delivery.invoiceId === invoiceId),
      clients: true,
    },
    async read({ db }) {
      const invoice = await findRow(db, 'invoices', invoiceId);
      if (!invoice) return null;

      const client = await findRow(db, 'clients', invoice.clientId);
      const payments = await db
        .selectFrom('payments')
        .selectAll()
        .where('invoiceId', '=', invoiceId)
        .orderBy('paidOn')
        .execute();
      const deliveries = await db
        .selectFrom('deliveries')
        .selectAll()
        .where('invoiceId', '=', invoiceId)
        .orderBy('sequence')
        .execute();
      const latest = deliveries.filter(({ state }) => state !== 'failed').at(-1);

      return {
        ...invoice,
        ...invoiceStanding(invoice, payments, today),
        payments,
        deliveries,
        /** Where the next email goes: where the last one did, unless that failed. */
        recipient: latest?.recipient ?? client?.billingEmail ?? null,
      };
    },
  });

/** Every issued invoice, oldest first. Void ones are there too, so that no number is missing. */
export async function invoiceCsv(device: Device, today: Day): Promise<string> {
  const invoices = await device.read(invoiceList(today));
  return writeInvoiceCsv(invoices.reverse());
}
