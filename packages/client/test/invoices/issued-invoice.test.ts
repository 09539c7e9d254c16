import { textOfPdf } from '@focus/server/test/invoices/read-pdf';
import { describe, expect, test } from 'vitest';

import {
  createDraft,
  createDraftFrom,
  draftById,
  draftPdf,
  editClient,
  invoiceCsv,
  invoicePdf,
  issueDraft,
  readyToBill,
  refusedChanges,
  saveManualLine,
  voidInvoice,
} from '../../src/index.ts';
import { goOffline, goOnline } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import {
  aBusiness,
  aDraft,
  anInvoice,
  anItem,
  issue,
  issueAnother,
  logTime,
  pay,
  TODAY,
} from './builders.ts';

const { aDevice, anotherDeviceOf } = await worldForFile();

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
