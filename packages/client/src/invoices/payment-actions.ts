import { InputError, paidAmountIn, problemWith, type Payment } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';

type NewPayment = Pick<Payment, 'invoiceId' | 'amount' | 'paidOn'> & { note?: string };

export function recordPayment(device: Device, payment: NewPayment): Promise<void> {
  const { invoiceId, amount, paidOn, note = '' } = payment;

  return device.change('Record payment', async ({ db }) => {
    const { workspaceId, currency } = await requireRow(db, 'invoices', invoiceId);

    const problem = problemWith(paidAmountIn(currency), amount);
    if (problem) throw new InputError(problem);
    return [
      create('payments', { id: device.newId(), workspaceId, invoiceId, amount, paidOn, note }),
    ];
  });
}

export function removePayment(device: Device, paymentId: string): Promise<void> {
  return device.change('Remove payment', [remove('payments', paymentId)]);
}
