import { describe, expect, test } from 'vitest';

import {
  createDraft,
  draftById,
  draftList,
  editBusinessProfile,
  editClient,
  editEntry,
  invoiceList,
  issueDraft,
  OfflineError,
  refusedChanges,
  saveManualLine,
} from '../../src/index.ts';
import { goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import {
  aBusiness,
  aDraft,
  anInvoice,
  anItem,
  emailTo,
  issue,
  issueAnother,
  logTime,
  pay,
  readInvoice,
  TODAY,
} from './builders.ts';

const { server, aDevice, anotherDeviceOf, aTeammate } = await worldForFile();

const numbersOn = async (device) =>
  (await device.read(invoiceList(TODAY))).map(({ number }) => number).sort();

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

  test('tells a device that its offline line came too late', async () => {
    const { device, draftId } = await aDraft(await aDevice());
    await device.sync.now();
    const tablet = await anotherDeviceOf(device);
    await goOffline(tablet);
    await saveManualLine(tablet, draftId, anItem(tablet));
    await issue(device, draftId);

    await goOnline(tablet);

    expect(await tablet.read(refusedChanges())).toMatchObject([
      { reason: 'That draft had already been issued as INV-0001.', typedTexts: ['Typeface'] },
    ]);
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
