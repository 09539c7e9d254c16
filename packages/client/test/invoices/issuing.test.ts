import { textOfPdf } from '@focus/server/test/invoices/read-pdf';
import { describe, expect, test } from 'vitest';

import {
  createDraft,
  createDraftFrom,
  draftById,
  draftList,
  draftPdf,
  editBusinessProfile,
  editClient,
  editEntry,
  invoiceCsv,
  invoiceList,
  invoicePdf,
  issueDraft,
  OfflineError,
  readyToBill,
  recordPayment,
  refusedChanges,
  saveManualLine,
  voidInvoice,
} from '../../src/index.ts';
import { goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import {
  aBusiness,
  aDraft,
  anInvoice,
  emailTo,
  issue,
  issueAnother,
  logTime,
  readInvoice,
  TODAY,
} from './builders.ts';

const { server, aDevice, anotherDeviceOf, aTeammate } = await worldForFile();

const anItem = (device) => ({
  id: device.newId(),
  kind: 'item',
  description: 'Typeface',
  quantity: '1',
  rate: '120',
});
const numbersOn = async (device) =>
  (await device.read(invoiceList(TODAY))).map(({ number }) => number).sort();
const pay = (device, invoice, amount: string) =>
  recordPayment(device, { invoiceId: invoice.id, amount, paidOn: TODAY });

describe('issuing', () => {
  test('makes a numbered invoice that is due by the client’s terms', async () => {
    const { invoice } = await anInvoice(await aDevice(), { taxPct: '10' });

    expect(invoice).toMatchObject({
      number: 'INV-0001',
      issueDate: '2027-03-11',
      dueDate: '2027-03-25',
      total: '220.00',
    });
  });

  test('uses up the draft', async () => {
    const { device } = await anInvoice(await aDevice());

    expect(await device.read(draftList())).toEqual([]);
  });

  test('locks the billed sessions against an edit that was made offline', async () => {
    const { device, draftId, sessionId } = await aDraft(await aDevice());
    await device.sync.now();
    const tablet = await anotherDeviceOf(device);
    await goOffline(tablet);
    await editEntry(tablet, sessionId, { durationSec: 60 });
    await issue(device, draftId);

    await goOnline(tablet);

    expect(await rowsOf(tablet, 'sessions')).toMatchObject([
      { durationSec: 9000, invoiceId: draftId },
    ]);
  });

  test('needs a connection', async () => {
    const { device, draftId } = await aDraft(await aDevice());
    await goOffline(device);

    await expect(issue(device, draftId)).rejects.toThrow(OfflineError);
  });

  test('a second time, after a lost reply, makes one invoice and one email', async () => {
    const { device, draftId, billingEmail } = await aDraft(await aDevice());
    const seen = await device.read(draftById(draftId));
    device.adapters.network.loseNextReply(`/api/drafts/${draftId}/issue`);
    await expect(issueDraft(device, seen, emailTo(billingEmail))).rejects.toThrow(OfflineError);

    await issueDraft(device, seen, emailTo(billingEmail));

    expect(await readInvoice(device, draftId)).toMatchObject({
      number: 'INV-0001',
      deliveries: [{ sequence: 1 }],
    });
  });

  test.each([
    ['time was added', (business) => logTime(business)],
    [
      'the rate changed',
      ({ device, clientId }) => editClient(device, clientId, { defaultRate: '81' }),
    ],
  ])('is refused when %s since the user looked', async (_change, change) => {
    const business = await aDraft(await aDevice());
    const seen = await business.device.read(draftById(business.draftId));

    await change(business);

    await expect(issueDraft(business.device, seen, null)).rejects.toThrow(
      'has changed since you looked',
    );
  });

  test('bills no session twice when two offline devices draft the same period', async () => {
    const business = await aBusiness(await aDevice());
    await logTime(business);
    await business.device.sync.now();
    const devices = [business.device, await anotherDeviceOf(business.device)];
    const seen = [];
    for (const device of devices) {
      await goOffline(device);
      seen.push(await device.read(draftById(await createDraft(device, business.clientId))));
    }
    for (const device of devices) device.adapters.network.goOnline();

    await Promise.allSettled(devices.map((device, index) => issueDraft(device, seen[index], null)));

    await syncAll(...devices);
    expect(await devices[1].read(invoiceList(TODAY))).toMatchObject([{ total: '200.00' }]);
    expect(await devices[1].read(draftList())).toMatchObject([{ total: '0.00' }]);
  });

  test('is refused while the business has no name', async () => {
    const { device, draftId, workspaceId } = await aDraft(await aDevice());
    await editBusinessProfile(device, workspaceId, { businessName: '' });

    await expect(issue(device, draftId)).rejects.toThrow('Give your business a name');
  });

  test('sends no rate, draft, invoice or payment to a plain member’s device', async () => {
    const business = await aBusiness(await aDevice());
    const { device, clientId, billingEmail } = business;
    const member = await aTeammate(device, business.boardId);
    await logTime({ ...business, device: member });
    await syncAll(member, device);
    const invoice = await issue(device, await createDraft(device, clientId), emailTo(billingEmail));
    await pay(device, invoice, '50');
    await createDraft(device, clientId);

    await syncAll(device, member);

    expect(await rowsOf(member, 'sessions')).toMatchObject([{ invoiceId: invoice.id }]);
    for (const table of [
      'clients',
      'project_terms',
      'drafts',
      'invoices',
      'payments',
      'deliveries',
    ]) {
      expect(await rowsOf(member, table)).toEqual([]);
    }
  });
});

describe('numbers', () => {
  test('20 invoices issued at once get 0001 to 0020, each once', async () => {
    const { device, clientId } = await aBusiness(await aDevice());
    const draftIds = await Promise.all(
      Array.from({ length: 20 }, () => createDraft(device, clientId)),
    );
    for (const draftId of draftIds) await saveManualLine(device, draftId, anItem(device));

    await Promise.all(draftIds.map((draftId) => issue(device, draftId)));

    const numbers = await numbersOn(device);
    expect([numbers[0], numbers.at(-1), new Set(numbers).size]).toEqual([
      'INV-0001',
      'INV-0020',
      20,
    ]);
  });

  test('go on from the highest when a stale device sets the next one back', async () => {
    const business = await aDraft(await aDevice());
    const { device, workspaceId, draftId } = business;
    await editBusinessProfile(device, workspaceId, { nextInvoiceNumber: 100 });
    const tablet = await anotherDeviceOf(device);
    await goOffline(tablet);
    await issue(device, draftId);
    await editBusinessProfile(tablet, workspaceId, { nextInvoiceNumber: 50 });
    await goOnline(tablet);

    await issueAnother(business);

    expect(await numbersOn(device)).toEqual(['INV-0100', 'INV-0101']);
  });

  test('may start again under a new prefix', async () => {
    const business = await anInvoice(await aDevice());
    await editBusinessProfile(business.device, business.workspaceId, {
      invoicePrefix: '2028/',
      nextInvoiceNumber: 1,
    });

    expect((await issueAnother(business)).number).toBe('2028/0001');
  });

  test('are not given twice by two prefixes that meet', async () => {
    const business = await aDraft(await aDevice());
    const { device, workspaceId, draftId } = business;
    await editBusinessProfile(device, workspaceId, { invoicePrefix: 'A1' });
    await issue(device, draftId);

    await editBusinessProfile(device, workspaceId, {
      invoicePrefix: 'A',
      nextInvoiceNumber: 10001,
    });

    await expect(issueAnother(business)).rejects.toThrow('A10001 cannot be used');
  });

  test('are not given after a restore until an owner has confirmed the next', async () => {
    const { device, workspaceId, draftId } = await aDraft(await aDevice());
    await server.services.db
      .updateTable('workspaces')
      .set({ isNumberConfirmed: false })
      .where('id', '=', workspaceId)
      .execute();

    await expect(issue(device, draftId)).rejects.toThrow('Confirm the next invoice number');
  });

  test('are not used up by an invoice whose logo cannot be printed', async () => {
    const { device, workspaceId, draftId } = await aDraft(await aDevice());
    await editBusinessProfile(device, workspaceId, {
      logo: 'data:image/png;base64,iVBORw0KGgoAAAAA',
    });
    await expect(issue(device, draftId)).rejects.toThrow('The logo cannot be printed');

    await editBusinessProfile(device, workspaceId, { logo: null });

    expect((await issue(device, draftId)).number).toBe('INV-0001');
  });
});

describe('the PDF', () => {
  test('of a draft has its lines, and no number', async () => {
    const { device, draftId } = await aDraft(await aDevice());

    const text = await textOfPdf(await draftPdf(device, draftId));

    expect(text).toMatch(/Invoice Draft .* Checkout flow Storefront 2.50 €80.00 €200.00/);
  });

  test('has the 32.04 that the device showed for half an hour at 64.07', async () => {
    const business = await aBusiness(await aDevice(), { defaultRate: '64.07' });
    const { device, clientId } = business;
    await logTime(business, { durationSec: 1800 });
    const seen = await device.read(draftById(await createDraft(device, clientId)));

    await issueDraft(device, seen, null);

    expect(seen.priced).toMatchObject({ lines: [{ amount: '32.04' }], total: '32.04' });
    expect(await textOfPdf(await invoicePdf(device, seen.draft.id))).toMatch(
      /0.50 €64.07 €32.04 .* Total €32.04/,
    );
  });

  test('stays the same, byte for byte, when the client’s address changes', async () => {
    const { device, clientId, invoice } = await anInvoice(await aDevice(), {
      address: '1 Old Quay',
    });
    const before = await invoicePdf(device, invoice.id);

    await editClient(device, clientId, { address: '2 New Street' });
    await device.sync.now();

    expect(Buffer.compare(await invoicePdf(device, invoice.id), before)).toBe(0);
  });
});

describe('voiding', () => {
  test('releases the sessions', async () => {
    const { device, invoice } = await anInvoice(await aDevice());

    await voidInvoice(device, invoice.id);

    expect((await device.read(readyToBill())).clients).toMatchObject([{ amount: '200.00' }]);
  });

  test('keeps the number, and the new draft has the same manual lines', async () => {
    const { device, draftId } = await aDraft(await aDevice());
    await saveManualLine(device, draftId, anItem(device));
    const invoice = await issue(device, draftId);
    await voidInvoice(device, invoice.id);

    const second = await issue(device, await createDraftFrom(device, invoice));

    expect(second).toMatchObject({ number: 'INV-0002', total: '320.00' });
  });

  test('is refused while the invoice has a payment', async () => {
    const { device, invoice } = await anInvoice(await aDevice());
    await pay(device, invoice, '50');

    await expect(voidInvoice(device, invoice.id)).rejects.toThrow('This invoice has payments');
  });

  test('refuses a payment that was recorded offline meanwhile, and names it', async () => {
    const { device, invoice } = await anInvoice(await aDevice());
    const tablet = await anotherDeviceOf(device);
    await goOffline(tablet);
    await pay(tablet, invoice, '50');
    await voidInvoice(device, invoice.id);

    await goOnline(tablet);

    expect(await tablet.read(refusedChanges())).toMatchObject([
      { reason: 'INV-0001 is void, so the payment of 50 EUR was not recorded.' },
    ]);
  });
});

test('the accountant’s CSV has a row for each invoice, with its names as text', async () => {
  const business = await anInvoice(await aDevice(), {
    name: '=Çağrı',
    taxPct: '10',
    country: 'TR',
  });
  const { device, invoice } = business;
  await pay(device, invoice, '50');
  await voidInvoice(device, (await issueAnother(business)).id);

  expect((await invoiceCsv(device, TODAY)).split('\r\n')).toEqual([
    '\ufeffnumber,status,issue_date,due_date,period_from,period_to,seller,client,client_country,client_tax_id,reference,currency,subtotal,tax_kind,tax_percent,tax,total,paid,outstanding,last_paid_on',
    `INV-0001,sent,2027-03-11,2027-03-25,2027-03-02,2027-03-02,Quill Studio,"'=Çağrı",TR,,,EUR,200.00,standard,10,20.00,220.00,50.00,170.00,2027-03-11`,
    `INV-0002,void,2027-03-11,2027-03-25,2027-03-02,2027-03-02,Quill Studio,"'=Çağrı",TR,,,EUR,200.00,standard,10,20.00,220.00,0.00,0.00,`,
    '',
  ]);
});
