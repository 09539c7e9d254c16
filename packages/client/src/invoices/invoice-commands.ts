import {
  draftFingerprint,
  InputError,
  invoiceFileName,
  MINUTE_MS,
  PDF_TYPE,
  type InvoiceEmail,
  type IssueRequest,
  type SendInvoiceRequest,
} from '@focus/domain';

import { editClient } from '../billing/clients.ts';
import type { Device } from '../device.ts';
import { requireRow } from '../store/rows.ts';
import type { DraftView } from './draft-queries.ts';
import type { InvoiceView } from './invoice-queries.ts';

/** A long invoice takes the server a few seconds to print. */
const TIMEOUT_MS = MINUTE_MS;

/**
 * Turns the draft into an invoice with the same id. Pass the draft as it was on screen: the
 * server refuses if its sessions or its total have changed since.
 */
export async function issueDraft(device: Device, seen: DraftView, email: InvoiceEmail | null) {
  const { draft, client, priced } = seen;
  const request: IssueRequest = { seen: draftFingerprint(draft, priced), email };
  await command(device, `/api/drafts/${draft.id}/issue`, request);

  if (email && !client.billingEmail) {
    await editClient(device, client.id, { billingEmail: email.recipient });
  }
}

export function emailInvoice(device: Device, seen: InvoiceView, email: InvoiceEmail) {
  const sequence = (seen.deliveries.at(-1)?.sequence ?? 0) + 1;
  const request: SendInvoiceRequest = { sequence, email };
  return command(device, `/api/invoices/${seen.id}/send`, request);
}

export async function remindClient(device: Device, seen: InvoiceView): Promise<void> {
  const { recipient } = seen;
  if (!recipient)
    throw new InputError('Give the client a billing email first, under More, Clients.');

  await emailInvoice(device, seen, { kind: 'reminder', recipient, ccEmails: [], message: '' });
}

export function voidInvoice(device: Device, invoiceId: string) {
  return command(device, `/api/invoices/${invoiceId}/void`, {});
}

export async function draftPdf(device: Device, draftId: string): Promise<Uint8Array> {
  await device.sync.now();
  const path = `/api/drafts/${draftId}/pdf`;
  return device.api.download({ method: 'GET', path, timeoutMs: TIMEOUT_MS });
}

export function invoicePdf(device: Device, invoiceId: string): Promise<Uint8Array> {
  return device.api.download({ method: 'GET', path: `/api/invoices/${invoiceId}/pdf` });
}

/** The issued PDF, as the share sheet takes it. */
export async function invoiceFile(device: Device, invoiceId: string) {
  const { number } = await requireRow(device.store.db, 'invoices', invoiceId);
  const content = await invoicePdf(device, invoiceId);
  return { name: invoiceFileName(number), mimeType: PDF_TYPE, content };
}

/** The server decides on all that this device has, and its result comes back through sync. */
async function command(device: Device, path: string, body: object): Promise<void> {
  await device.sync.now();
  await device.api.call({ path, body, timeoutMs: TIMEOUT_MS });
  await device.sync.now();
}
