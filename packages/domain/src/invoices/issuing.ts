import { Amount } from '../billing/money.ts';
import type { Client } from '../billing/records.ts';
import { addDays, MAX_RANGE_DAYS, type DayRange } from '../calendar/days.ts';
import { laterOf } from '../calendar/instants.ts';
import { Id, problemWith, type, type Day } from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import type { PricedDraft } from './price-draft.ts';
import { InvoiceEmail, type Draft } from './records.ts';

/** The PDF is made while the workspace is locked, so these keep it to a few seconds. */
const MAX_INVOICE_LINES = 2000;
const MAX_TIME_LIST_ENTRIES = 3000;

export const IssueRequest = type({
  /** The `draftFingerprint` of what the user saw. */
  seen: Id,
  /** Null where the user shares the PDF in some other way. */
  email: InvoiceEmail.or('null'),
});
export type IssueRequest = typeof IssueRequest.infer;

export const SendInvoiceRequest = type({
  /** The delivery's place among the invoice's emails, so that a repeat sends nothing twice. */
  sequence: '1 <= number.integer <= 1000000',
  email: InvoiceEmail,
});
export type SendInvoiceRequest = typeof SendInvoiceRequest.infer;

export const periodOf = (draft: Pick<Draft, 'periodFrom' | 'periodTo'>): DayRange => ({
  from: draft.periodFrom,
  to: draft.periodTo,
});

/** From `first` to `last`, or as far back from `last` as a period may reach. */
export function periodBetween(first: Day, last: Day): DayRange {
  return { from: laterOf(first, addDays(last, 1 - MAX_RANGE_DAYS)), to: last };
}

export function dueDateOf(draft: Draft, client: Client, issueDate: Day): Day {
  return draft.dueDate ?? addDays(issueDate, client.paymentTermsDays);
}

/** Equal on a device and on the server only if both bill the same sessions for the same total. */
export function draftFingerprint(draft: Draft, { billedWork, currency, total }: PricedDraft) {
  const sessions = billedWork.map(({ id, durationSec }) => `${id} ${durationSec}`).sort();
  return derivedId('draft', draft.clientId, currency, total, sessions.join());
}

/** Why no PDF can be made of the draft. */
export function problemWithPrinting(draft: Draft, priced: PricedDraft): string | undefined {
  const lineCount = priced.lines.filter((line) => !line.isLeftOut).length;

  if (lineCount === 0) return 'There is nothing to bill. Choose another period, or add a line.';
  if (lineCount > MAX_INVOICE_LINES) {
    return `An invoice holds at most ${MAX_INVOICE_LINES} lines. Choose a shorter period.`;
  }
  if (draft.hasTimeList && priced.billedWork.length > MAX_TIME_LIST_ENTRIES) {
    return `A time list holds at most ${MAX_TIME_LIST_ENTRIES} entries. Leave it out, or choose a shorter period.`;
  }
  return undefined;
}

export function problemWithIssuing(draft: Draft, priced: PricedDraft, issueDate: Day) {
  if (priced.total.startsWith('-')) return 'The discounts come to more than the other lines.';
  if (problemWith(Amount, priced.total)) return 'The total is too large. Check the rates.';
  if (draft.dueDate && draft.dueDate < issueDate) {
    return 'The due date has passed. Choose a later one.';
  }
  return problemWithPrinting(draft, priced);
}
