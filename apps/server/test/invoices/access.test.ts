import { randomUUID } from 'node:crypto';

import { draftFingerprint, newClient, priceDraft } from '@focus/domain';
import { expect, test } from 'vitest';

import { takeAllowance } from '../../src/accounts/allowances.ts';
import { spendMailAllowance } from '../accounts/mail-allowance.ts';
import { anEmail } from '../addresses.ts';
import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { hours, TEST_START } from '../test-clock.ts';

const server = await serverForFile();

async function aDraftOf(person) {
  const { workspaceId } = person;
  const client = newClient({ id: randomUUID(), workspaceId, name: 'Paper Otter', currency: 'EUR' });
  const draft = {
    id: randomUUID(),
    workspaceId,
    clientId: client.id,
    periodFrom: '2027-03-01',
    periodTo: '2027-03-11',
    dueDate: null,
    reference: '',
    notes: '',
    taxKind: 'standard',
    taxPct: '0',
    taxReason: '',
    hasTimeList: false,
    manualLines: [
      { id: randomUUID(), kind: 'item', description: 'Fee', quantity: '1', rate: '10' },
    ],
    rewordedTasks: [],
    leftOutTasks: [],
    createdAt: TEST_START,
  };

  await person.push([creating('clients', client), creating('drafts', draft)]);
  return {
    draft,
    request: { seen: draftFingerprint(draft, priceDraft(draft, client, [])), email: null },
  };
}

const owner = await anApiPerson(server);
const admin = await anApiPerson(server);
const { board } = await anApiBoard(owner);
await server.addMember({ boardId: board.id, userId: admin.userId, role: 'admin' });

await owner.push([updating('workspaces', { id: owner.workspaceId }, { businessName: 'Quill' })]);
const issued = await aDraftOf(owner);
await owner.call(`/api/drafts/${issued.draft.id}/issue`, issued.request);
const [invoice] = await owner.rows('invoices');
const { draft } = await aDraftOf(owner);

const email = { kind: 'invoice', recipient: anEmail(), ccEmails: [], message: '' };
const aPayment = (fields = {}) => ({
  id: randomUUID(),
  workspaceId: owner.workspaceId,
  invoiceId: invoice.id,
  amount: '5',
  paidOn: '2027-03-11',
  note: '',
  ...fields,
});

test.each([
  [
    'write',
    creating('invoices', { ...invoice, id: randomUUID(), number: 'INV-0002', sequence: 2 }),
  ],
  ['edit', updating('invoices', invoice, { total: '1' })],
  ['delete', deleting('invoices', invoice)],
])('not even an owner’s device can %s an invoice', async (_what, write) => {
  expect((await owner.push([write])).reason).toBe('That cannot be changed from the app.');
});

test('a draft cannot be for another business’s client', async () => {
  const own = await aDraftOf(admin);

  const { reason } = await admin.push([
    updating('drafts', own.draft, { clientId: draft.clientId }),
  ]);

  expect(reason).toMatch(/Choose one of this business.s clients/);
});

test('a payment cannot be for another business’s invoice', async () => {
  const { reason } = await admin.push([
    creating('payments', aPayment({ workspaceId: admin.workspaceId })),
  ]);

  expect(reason).toMatch(/Choose one of this business.s invoices/);
});

test('a payment cannot be finer than the invoice’s currency', async () => {
  const { reason } = await owner.push([creating('payments', aPayment({ amount: '5.001' }))]);

  expect(reason).toBe('That has too many decimals for EUR');
});

test('a draft’s period cannot be longer than 366 days', async () => {
  const period = { periodFrom: '2026-03-10', periodTo: '2027-03-11' };

  expect((await owner.push([updating('drafts', draft, period)])).reason).toBe(
    'Choose at most 366 days',
  );
});

test('an email to a malformed address is refused', async () => {
  const body = { sequence: 1, email: { ...email, recipient: 'billing@' } };

  expect((await owner.call(`/api/invoices/${invoice.id}/send`, body)).status).toBe(400);
});

test('a copy to an address that is not the sender’s counts against the day’s emails', async () => {
  await owner.push([updating('workspaces', { id: owner.workspaceId }, { email: anEmail() })]);
  await spendMailAllowance(server, { userId: owner.userId, kind: 'invoice', count: 299 });

  const reply = await owner.call(`/api/invoices/${invoice.id}/send`, { sequence: 1, email });

  expect(reply.body.message).toMatch(/^You can send 300 invoice emails a day/);
});

test('the preview after 300 in an hour is refused', async () => {
  const { db, now } = server.services;
  const previews = { kind: 'preview', holder: owner.userId, limit: 300, periodMs: hours(1) };
  await takeAllowance({ db, now: now() }, previews, 300);

  expect((await owner.request('GET', `/api/drafts/${draft.id}/pdf`)).status).toBe(429);
});

test('a manual line cannot carry fields of its own, which would have no limit', async () => {
  const manualLines = [{ ...draft.manualLines[0], padding: 'x' }];

  const result = await owner.push([
    creating('drafts', { ...draft, id: randomUUID(), manualLines }),
  ]);

  expect(result.status).toBe('refused');
});
