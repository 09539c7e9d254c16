import { writeCsv } from '../time/write-csv.ts';
import type { Invoice } from './records.ts';
import type { InvoiceStanding } from './standing.ts';
import { chargedTaxPct } from './tax.ts';

/** The fields that say what an invoice is, without its lines. */
export const INVOICE_SUMMARY_FIELDS = [
  'id',
  'number',
  'issueDate',
  'dueDate',
  'periodFrom',
  'periodTo',
  'seller',
  'buyer',
  'reference',
  'currency',
  'subtotal',
  'taxKind',
  'taxPct',
  'tax',
  'total',
  'voidedAt',
] as const;

export type InvoiceSummary = Pick<Invoice, (typeof INVOICE_SUMMARY_FIELDS)[number]> &
  InvoiceStanding;

const COLUMNS: Record<string, (invoice: InvoiceSummary) => string> = {
  number: (invoice) => invoice.number,
  status: (invoice) => invoice.status,
  issue_date: (invoice) => invoice.issueDate,
  due_date: (invoice) => invoice.dueDate,
  period_from: (invoice) => invoice.periodFrom,
  period_to: (invoice) => invoice.periodTo,
  seller: (invoice) => invoice.seller.name,
  client: (invoice) => invoice.buyer.name,
  client_country: (invoice) => invoice.buyer.country ?? '',
  client_tax_id: (invoice) => invoice.buyer.taxId,
  reference: (invoice) => invoice.reference,
  currency: (invoice) => invoice.currency,
  subtotal: (invoice) => invoice.subtotal,
  tax_kind: (invoice) => invoice.taxKind.replace(/[A-Z]/g, '_$&').toLowerCase(),
  tax_percent: chargedTaxPct,
  tax: (invoice) => invoice.tax,
  total: (invoice) => invoice.total,
  paid: (invoice) => invoice.paid,
  outstanding: (invoice) => invoice.outstanding,
  last_paid_on: (invoice) => invoice.lastPaidOn ?? '',
};

export function writeInvoiceCsv(invoices: InvoiceSummary[]): string {
  return writeCsv(
    Object.keys(COLUMNS),
    invoices.map((invoice) => Object.values(COLUMNS).map((cellOf) => cellOf(invoice))),
  );
}
