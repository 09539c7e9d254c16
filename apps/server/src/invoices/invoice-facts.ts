import { dayOf, dueDateOf, rateOfWork, type Instant, type Invoice } from '@focus/domain';

import type { FullDraft } from './read-draft.ts';

export type InvoiceFacts = Omit<Invoice, 'number' | 'numberPrefix' | 'sequence' | 'pdfId'>;

/** All that the draft would freeze if it were issued at this moment, short of its number. */
export function invoiceFactsOf(full: FullDraft, issuedAt: Instant): InvoiceFacts {
  const { draft, workspace, client, priced } = full;
  const { createdAt, ...content } = draft;
  const { lines, billedWork, ...totals } = priced;
  const issueDate = dayOf(issuedAt, workspace.timeZone);

  return {
    ...content,
    ...totals,
    issueDate,
    dueDate: dueDateOf(draft, client, issueDate),
    seller: partyOf({ ...workspace, name: workspace.businessName }),
    buyer: partyOf({ ...client, email: client.billingEmail }),
    invoiceLines: lines.flatMap(({ source, isLeftOut, ...line }) => (isLeftOut ? [] : line)),
    incrementMin: client.incrementMin,
    billedRates: Object.fromEntries(
      billedWork.map((work) => [`${work.projectId}:${work.userId}`, rateOfWork(work, client)]),
    ),
    issuedAt,
    voidedAt: null,
  };
}

function partyOf({ name, address, country, taxId, email }: Invoice['buyer']): Invoice['buyer'] {
  return { name, address, country, taxId, email };
}
