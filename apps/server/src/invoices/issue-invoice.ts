import { randomUUID } from 'node:crypto';

import {
  billingScope,
  draftFingerprint,
  problemWithIssuing,
  type Day,
  type IssueRequest,
} from '@focus/domain';

import type { MailSender } from '../accounts/allowances.ts';
import type { Db } from '../db/connect.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { deleteRows, insertRows, updateRows } from '../sync/rows.ts';
import { transact } from '../sync/transaction.ts';
import { invoiceFactsOf } from './invoice-facts.ts';
import { findOwned, lockAllTime, requireOwned } from './owned-rows.ts';
import type { PdfPrinter } from './pdf/pdf-printer.ts';
import { printedPageOf } from './pdf/printed-page.ts';
import { invoicePdfKey } from './pdf-key.ts';
import { readFullDraft, type FullDraft } from './read-draft.ts';
import { queueDelivery } from './send-invoice.ts';
import { takeNextNumber } from './take-next-number.ts';

type Issuing = IssueRequest & MailSender & { draftId: string };

/**
 * Turns a draft into the invoice with the same id, whole or not at all. The PDF is made inside
 * the transaction, so a number is never taken for an invoice that cannot be printed.
 */
export async function issueInvoice(services: Services, printer: PdfPrinter, request: Issuing) {
  const { userId, source, seen, email } = request;
  const workspaceId = (await draftToIssue(services.db, request))?.workspaceId;
  if (!workspaceId) return;

  await transact(services, [billingScope(workspaceId)], async (tx) => {
    const draft = await draftToIssue(tx.db, request);
    if (!draft) return;

    await lockAllTime(tx, workspaceId);
    const full = await readFullDraft(tx.db, draft);
    const facts = invoiceFactsOf(full, tx.now);
    requireIssuable(full, { seen, issueDate: facts.issueDate });

    const numbering = await takeNextNumber(tx, full.workspace);
    const invoice = { ...facts, ...numbering, pdfId: randomUUID() };

    await deleteRows(tx, 'drafts', [draft]);
    await insertRows(tx, 'invoices', [invoice]);
    await updateRows(tx, 'sessions', full.priced.billedWork, { invoiceId: invoice.id });
    if (email) await queueDelivery(tx, invoice, { userId, source, sequence: 1, email });

    const pdf = await printer.print(printedPageOf(invoice, full));
    await services.files.write(invoicePdfKey(invoice), pdf);
  });
}

/** Nothing, once the draft has become an invoice: a repeated request then changes nothing. */
async function draftToIssue(db: Db, { userId, draftId }: Issuing) {
  const draft = await findOwned({ db, userId }, 'drafts', draftId);
  if (!draft) await requireOwned({ db, userId }, 'invoices', draftId);
  return draft;
}

function requireIssuable(
  { draft, workspace, priced }: FullDraft,
  { seen, issueDate }: { seen: string; issueDate: Day },
): void {
  if (!workspace.isNumberConfirmed) {
    throw new Refusal(
      409,
      'The server was restored from a backup. Confirm the next invoice number in the business profile first.',
    );
  }
  if (workspace.businessName.trim() === '') throw invalid('Give your business a name first.');
  if (seen !== draftFingerprint(draft, priced)) {
    throw new Refusal(
      409,
      'The time or the total has changed since you looked. Check the draft, then send it again.',
    );
  }

  const problem = problemWithIssuing(draft, priced, issueDate);
  if (problem) throw invalid(problem);
}
