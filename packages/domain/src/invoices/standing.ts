import Big from 'big.js';

import { roundMoney, sumMoney, type Decimal } from '../billing/money.ts';
import { laterOf } from '../calendar/instants.ts';
import type { Day } from '../fields.ts';
import { sumByCurrency } from './currency-totals.ts';
import { PaidAmount, type Invoice, type Payment } from './records.ts';

export type InvoiceStatus = 'sent' | 'overdue' | 'paid' | 'void';

export interface InvoiceStanding {
  status: InvoiceStatus;
  paid: Decimal;
  /** Never below zero, and zero once the invoice is void. */
  outstanding: Decimal;
  lastPaidOn: Day | null;
}

type Owed = Pick<Invoice, 'total' | 'currency' | 'dueDate' | 'voidedAt'>;

export function invoiceStanding(invoice: Owed, payments: Payment[], today: Day): InvoiceStanding {
  const { currency } = invoice;
  const paid = sumMoney(
    payments.map((payment) => payment.amount),
    currency,
  );
  const rest = Big(invoice.total).minus(paid);
  const isOpen = invoice.voidedAt === null && rest.gt(0);

  return {
    status: statusOf(invoice, isOpen, today),
    paid,
    outstanding: roundMoney(isOpen ? rest : '0', currency),
    lastPaidOn: payments.length > 0 ? payments.map(({ paidOn }) => paidOn).reduce(laterOf) : null,
  };
}

function statusOf({ voidedAt, dueDate }: Owed, isOpen: boolean, today: Day): InvoiceStatus {
  if (voidedAt) return 'void';
  if (!isOpen) return 'paid';
  return dueDate < today ? 'overdue' : 'sent';
}

export const isAwaitingPayment = (status: string) => status === 'sent' || status === 'overdue';

/** What clients owe in each currency, and how much of that is overdue, if any. */
export function outstandingTotals(invoices: (InvoiceStanding & { currency: string })[]) {
  const open = invoices
    .filter(({ status }) => isAwaitingPayment(status))
    .map(({ status, currency, outstanding }) => ({ status, currency, amount: outstanding }));
  const overdue = sumByCurrency(open.filter(({ status }) => status === 'overdue'));

  return sumByCurrency(open).map((total) => ({
    ...total,
    overdue: overdue.find(({ currency }) => currency === total.currency)?.amount ?? null,
  }));
}

/** An amount that can change hands: above zero, and no finer than the currency's minor unit. */
export const paidAmountIn = (currency: string) =>
  PaidAmount.narrow(
    (amount, context) =>
      Big(amount).eq(roundMoney(amount, currency)) ||
      context.reject({ message: `That has too many decimals for ${currency}` }),
  );
