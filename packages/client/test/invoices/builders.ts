import { anEmail } from '@focus/server/test/addresses';

import {
  addEntry,
  createClient,
  createDraft,
  draftById,
  editBusinessProfile,
  invoiceById,
  issueDraft,
  recordPayment,
  setProjectClient,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';

export const TODAY = '2027-03-11';

/** A named business with one board, whose client pays 80 euros an hour and has no time yet. */
export async function aBusiness(device, client = {}) {
  const board = await aBoardWithCard(device);
  const billingEmail = anEmail('billing');
  const clientId = await createClient(device, {
    name: 'Paper Otter Books',
    currency: 'EUR',
    defaultRate: '80',
    paymentTermsDays: 14,
    billingEmail,
    ...client,
  });

  await setProjectClient(device, board.projectId, clientId);
  await editBusinessProfile(device, board.workspaceId, { businessName: 'Quill Studio' });
  return { ...board, device, clientId, billingEmail };
}

/** Two and a half hours on the board's card, on 2 March. */
export function logTime({ device, projectId, boardId, cardId }, entry = {}) {
  return addEntry(device, {
    projectId,
    boardId,
    cardId,
    task: 'Checkout flow',
    start: '2027-03-02T09:00:00.000Z',
    durationSec: 9000,
    ...entry,
  });
}

/** The business with a draft of 200.00. */
export async function aDraft(device, client = {}) {
  const business = await aBusiness(device, client);
  const sessionId = await logTime(business);
  return { ...business, sessionId, draftId: await createDraft(device, business.clientId) };
}

export const emailTo = (recipient: string, fields = {}) => ({
  kind: 'invoice',
  recipient,
  ccEmails: [],
  message: '',
  ...fields,
});

export const readInvoice = (device, invoiceId: string) =>
  device.read(invoiceById(invoiceId, TODAY));

/** Issues the draft as the device has it now, and resolves to the invoice. */
export async function issue(device, draftId: string, email = null) {
  await issueDraft(device, await device.read(draftById(draftId)), email);
  return readInvoice(device, draftId);
}

/** The business with INV-0001 for 200.00, which has not been emailed. */
export async function anInvoice(device, client = {}) {
  const business = await aDraft(device, client);
  return { ...business, invoice: await issue(device, business.draftId) };
}

/** Logs the same time again, and issues it. */
export async function issueAnother(business) {
  await logTime(business);
  return issue(business.device, await createDraft(business.device, business.clientId));
}

export const anItem = (device) => ({
  id: device.newId(),
  kind: 'item',
  description: 'Typeface',
  quantity: '1',
  rate: '120',
});

export const pay = (device, invoice, amount: string) =>
  recordPayment(device, { invoiceId: invoice.id, amount, paidOn: TODAY });
