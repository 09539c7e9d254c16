import {
  DayRange,
  paidAmountIn,
  periodOf,
  problemWith,
  type Draft,
  type Payment,
} from '@focus/domain';

import { requireInWorkspace, requireOwner } from '../billing/ownership.ts';
import { invalid, notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';
import { findOwned } from './owned-rows.ts';

/** Invoices and deliveries have no policy, so no device can write them. */
export const invoicePolicies: Policies = {
  drafts: {
    authorize: (context, draft) => requireOwner(context, draft.workspaceId),
    async create(context, draft) {
      await checkDraft(context, draft);
      return draft;
    },
    update: {
      fields: [
        'clientId',
        'periodFrom',
        'periodTo',
        'dueDate',
        'reference',
        'notes',
        'taxKind',
        'taxPct',
        'taxReason',
        'hasTimeList',
        'manualLines',
        'rewordedTasks',
        'leftOutTasks',
      ],
      check: (context, _before, after) => checkDraft(context, after),
    },
    delete: () => {},
    whenMissing: refuseIfIssued,
  },

  payments: {
    authorize: (context, payment) => requireOwner(context, payment.workspaceId),
    create: acceptPayment,
    delete: () => {},
  },
};

/** Issuing deletes the draft, and a line added meanwhile must not vanish without a word. */
async function refuseIfIssued(context: WriteContext, draftId: string): Promise<void> {
  const invoice = await findOwned(context, 'invoices', draftId);
  if (invoice) throw notAllowed(`That draft had already been issued as ${invoice.number}.`);
}

async function checkDraft({ db }: WriteContext, draft: Draft): Promise<void> {
  await requireInWorkspace(db, draft.workspaceId, { table: 'clients', id: draft.clientId });

  const problem = problemWith(DayRange, periodOf(draft));
  if (problem) throw invalid(problem);
}

async function acceptPayment({ db }: WriteContext, payment: Payment): Promise<Payment> {
  const invoice = await findRow(db, 'invoices', payment.invoiceId);
  if (invoice?.workspaceId !== payment.workspaceId) {
    throw notAllowed("Choose one of this business's invoices.");
  }
  if (invoice.voidedAt) {
    throw notAllowed(
      `${invoice.number} is void, so the payment of ${payment.amount} ${invoice.currency} was not recorded.`,
    );
  }

  const problem = problemWith(paidAmountIn(invoice.currency), payment.amount);
  if (problem) throw invalid(problem);
  return payment;
}
