import { Amount, Currency, Percent, Rate } from '../billing/money.ts';
import { Client, TaxKind } from '../billing/records.ts';
import { Day, Email, Id, Instant, requiredText, text, type } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const MAX_MANUAL_LINES = 100;
export const MAX_CC_EMAILS = 10;
const MAX_EDITED_TASKS = 10_000;

export const LineDescription = requiredText(500, 'Enter a description');

export const LineQuantity = type(/^(?:0|[1-9]\d{0,5})(?:\.\d{1,4})?$/)
  .narrow((quantity) => Number(quantity) > 0)
  .configure({ message: 'Enter a quantity above 0' });

export const PaidAmount = Amount.narrow((amount) => Number(amount) > 0).configure({
  message: 'Enter an amount above 0',
});

/** Names a task within a draft. See `taskKeyOf`. */
const TaskKey = text(300);

const described = { id: Id, description: LineDescription } as const;

export const ManualLine = type
  .or(
    { ...described, kind: "'item'", quantity: LineQuantity, rate: Rate },
    { ...described, kind: "'discount'", amount: Rate },
    { ...described, kind: "'percentDiscount'", percent: Percent },
  )
  .onUndeclaredKey('reject');
export type ManualLine = typeof ManualLine.infer;

/** What a person chose for a draft. Its invoice keeps it, for the new draft that voiding offers. */
export const DraftContent = type({
  clientId: Id,
  periodFrom: Day,
  periodTo: Day,
  /** The client's own reference, such as a purchase order. */
  reference: text(60),
  notes: text(2000),
  taxKind: TaxKind,
  /** Charged only while the tax is standard. */
  taxPct: Percent,
  /** Why no tax is charged, in place of the usual sentence for its kind. */
  taxReason: text(300),
  hasTimeList: 'boolean',
  manualLines: ManualLine.array().atMostLength(MAX_MANUAL_LINES),
  /** The id of each is its task's key. */
  rewordedTasks: type({ id: TaskKey, description: LineDescription })
    .onUndeclaredKey('reject')
    .array()
    .atMostLength(MAX_EDITED_TASKS),
  leftOutTasks: TaskKey.array().atMostLength(MAX_EDITED_TASKS),
});
export type DraftContent = typeof DraftContent.infer;

/** It has no number and holds no sessions: its time lines are computed whenever it is read. */
export const Draft = DraftContent.merge({
  id: Id,
  workspaceId: Id,
  /** Null follows the client's payment terms, counted from the day of issue. */
  dueDate: Day.or('null'),
  createdAt: Instant,
});
export type Draft = typeof Draft.infer;

export const InvoiceParty = Client.pick('name', 'address', 'country', 'taxId').merge({
  email: Email.or('null'),
});
export type InvoiceParty = typeof InvoiceParty.infer;

export const InvoiceLine = type({
  kind: "'time' | 'item' | 'discount'",
  description: 'string',
  /** A time line's project, or how a manual line comes to its amount. */
  detail: 'string',
  quantity: Amount,
  rate: Amount,
  amount: Amount,
});
export type InvoiceLine = typeof InvoiceLine.infer;

/** An issued draft, with the draft's id. Only the server writes it, and only `voidedAt` changes. */
export const Invoice = DraftContent.merge({
  id: Id,
  workspaceId: Id,
  number: 'string',
  numberPrefix: 'string',
  sequence: 'number.integer',
  issueDate: Day,
  dueDate: Day,
  seller: InvoiceParty,
  buyer: InvoiceParty,
  currency: Currency,
  invoiceLines: InvoiceLine.array(),
  hours: Amount,
  taskCount: 'number.integer',
  subtotal: Amount,
  tax: Amount,
  total: Amount,
  incrementMin: Client.get('incrementMin'),
  /** The rate that each person's time on each project was billed at, by `projectId:userId`. */
  billedRates: type.Record('string', Rate),
  pdfId: Id,
  issuedAt: Instant,
  voidedAt: Instant.or('null'),
});
export type Invoice = typeof Invoice.infer;

export const Payment = type({
  id: Id,
  workspaceId: Id,
  invoiceId: Id,
  /** In the invoice's currency. */
  amount: PaidAmount,
  paidOn: Day,
  note: text(200),
});
export type Payment = typeof Payment.infer;

/** One email that carries an invoice's PDF. */
export const InvoiceEmail = type({
  kind: "'invoice' | 'reminder'",
  recipient: Email,
  ccEmails: Email.array().atMostLength(MAX_CC_EMAILS),
  message: text(2000),
});
export type InvoiceEmail = typeof InvoiceEmail.infer;

/** How an email has fared. Only the server writes it. */
export const Delivery = InvoiceEmail.merge({
  id: Id,
  workspaceId: Id,
  invoiceId: Id,
  /** Counts the invoice's emails, from 1. */
  sequence: 'number.integer',
  /** The seller's address, which gets replies and a copy. */
  replyTo: Email,
  state: "'queued' | 'sent' | 'failed'",
  /** Why it failed or is still queued, or which copies were refused. */
  reason: 'string | null',
  changedAt: Instant,
});
export type Delivery = typeof Delivery.infer;

export const invoiceTables = {
  drafts: syncedTable(Draft, {
    scope: ['billing', 'workspaceId'],
    together: [
      ['periodFrom', 'periodTo'],
      ['taxKind', 'taxPct', 'taxReason'],
    ],
    sets: ['manualLines', 'rewordedTasks', 'leftOutTasks'],
  }),
  invoices: syncedTable(Invoice, {
    scope: ['billing', 'workspaceId'],
    sets: ['manualLines', 'rewordedTasks', 'leftOutTasks'],
    json: ['seller', 'buyer', 'invoiceLines', 'billedRates'],
  }),
  payments: syncedTable(Payment, { scope: ['billing', 'workspaceId'] }),
  deliveries: syncedTable(Delivery, { scope: ['billing', 'workspaceId'], json: ['ccEmails'] }),
};
