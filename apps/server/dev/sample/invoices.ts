import { setTimeout } from 'node:timers/promises';

import {
  createDraft,
  draftById,
  editDraft,
  invoiceById,
  issueDraft,
  recordPayment,
  saveManualLine,
  type InvoiceView,
} from '@focus/client';

import type { Studio } from './set-up-studio.ts';
import { CLIENTS, type ClientKey } from './studio.ts';

interface SampleInvoice {
  client: ClientKey;
  /** Days count from today. */
  issuedOn: number;
  /** In full, unless it has an amount. */
  payment?: { paidOn: number; amount?: string };
}

/** On 14 days' terms these are paid, overdue, partly paid and awaiting payment. */
export const INVOICES: SampleInvoice[] = [
  { client: 'paperOtter', issuedOn: -22, payment: { paidOn: -10 } },
  { client: 'moonmoth', issuedOn: -18 },
  { client: 'tinHeron', issuedOn: -12, payment: { paidOn: -3, amount: '300.00' } },
  { client: 'paperOtter', issuedOn: -9 },
];

/** Bills the client's time at the end of that day's work. */
export async function sendInvoice(studio: Studio, { client, issuedOn, payment }: SampleInvoice) {
  const { stage, devices, clientIds } = studio;
  const { mara } = devices;
  stage.setClock(issuedOn, '17:20');

  const invoiceId = await createDraft(mara, clientIds[client]);
  const draft = await mara.read(draftById(invoiceId));
  if (!draft) throw new Error('The sample draft is gone');
  const recipient = CLIENTS[client].billingEmail;
  await issueDraft(mara, draft, { kind: 'invoice', recipient, ccEmails: [], message: '' });

  const { total } = await onceDelivered(studio, invoiceId);
  if (payment) {
    const { amount = total, paidOn } = payment;
    await recordPayment(mara, { invoiceId, amount, paidOn: stage.day(paidOn) });
  }
}

export async function startDraft({ devices: { mara }, clientIds }: Studio) {
  const draftId = await createDraft(mara, clientIds.paperOtter);
  await editDraft(mara, draftId, { reference: 'PO-7731' });
  await saveManualLine(mara, draftId, {
    id: mara.newId(),
    kind: 'item',
    description: 'Typeface licence',
    quantity: '1',
    rate: '120',
  });
}

/** A job sends the email, and notes the time. The clock must not move on before it has. */
async function onceDelivered({ stage, devices }: Studio, invoiceId: string): Promise<InvoiceView> {
  for (;;) {
    const invoice = await devices.mara.read(invoiceById(invoiceId, stage.day(0)));
    const delivery = invoice?.deliveries[0];
    if (invoice && delivery?.state === 'sent') return invoice;
    if (delivery?.reason) throw new Error(delivery.reason);

    await setTimeout(20);
    await devices.mara.sync.now();
  }
}
