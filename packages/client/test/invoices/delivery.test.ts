import { anEmail } from '@focus/server/test/addresses';
import { retryDelivery, takeMailServerDown } from '@focus/server/test/invoices/mail-faults';
import { describe, expect, test, vi } from 'vitest';

import {
  clientById,
  emailInvoice,
  invoicePdf,
  OfflineError,
  recordPayment,
  remindClient,
  voidInvoice,
} from '../../src/index.ts';
import { accountOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aDraft, anInvoice, emailTo, issue, issueAnother, readInvoice, TODAY } from './builders.ts';

const { server, aDevice } = await worldForFile({ settings: { LOG_LEVEL: 'silent' } });

/** Waits until the invoice's deliveries are these, and resolves to the invoice. */
async function whenDeliveriesAre({ device, draftId }, deliveries) {
  await expect.poll(() => readInvoice(device, draftId)).toMatchObject({ deliveries });
  return readInvoice(device, draftId);
}

async function send(business, fields = {}) {
  await issue(business.device, business.draftId, emailTo(business.billingEmail, fields));
}

async function aSentMail(fields = {}) {
  const business = await aDraft(await aDevice());
  await send(business, fields);
  await whenDeliveriesAre(business, [{ state: 'sent' }]);
  return { ...business, mail: server.mailsTo(business.billingEmail)[0] };
}

describe('the email', () => {
  test('carries the issued PDF', async () => {
    const { device, draftId, mail } = await aSentMail();

    expect(mail).toMatchObject({
      subject: 'Invoice INV-0001 from Quill Studio',
      attachments: [{ filename: 'INV-0001.pdf' }],
    });
    expect(mail.attachments[0].content.equals(await invoicePdf(device, draftId))).toBe(true);
  });

  test('has the message, then the total and the due date', async () => {
    const { mail } = await aSentMail({ message: 'Thanks for a <b>good</b> month!' });

    expect(mail.text).toContain(
      'Thanks for a <b>good</b> month!\n\nTotal: €200.00\nDue: 25 March 2027',
    );
  });

  test('is copied to the CC and to the seller, who gets the replies', async () => {
    const cc = anEmail('boss');
    const { device, billingEmail, mail } = await aSentMail({ ccEmails: [cc] });
    const seller = accountOf(device).email;

    expect(mail).toMatchObject({
      recipients: [billingEmail, cc, seller],
      replyTo: { text: seller },
    });
  });

  test('gives its address to a client that had none', async () => {
    const business = await aDraft(await aDevice(), { billingEmail: null });

    await send(business);

    expect((await business.device.read(clientById(business.clientId))).billingEmail).toBe(
      business.billingEmail,
    );
  });

  test('goes once when its request is repeated after a lost reply', async () => {
    const business = await anInvoice(await aDevice());
    const { device, invoice, billingEmail } = business;
    device.adapters.network.loseNextReply(`/api/invoices/${invoice.id}/send`);
    await expect(emailInvoice(device, invoice, emailTo(billingEmail))).rejects.toThrow(
      OfflineError,
    );

    await emailInvoice(device, invoice, emailTo(billingEmail));

    await whenDeliveriesAre(business, [{ state: 'sent' }]);
    expect(server.mailsTo(billingEmail)).toHaveLength(1);
  });

  test('is refused for a void invoice', async () => {
    const { device, invoice, billingEmail } = await anInvoice(await aDevice());
    await voidInvoice(device, invoice.id);

    await expect(emailInvoice(device, invoice, emailTo(billingEmail))).rejects.toThrow(
      'A void invoice cannot be sent',
    );
  });

  test('of a reminder names what is still to pay', async () => {
    const business = await anInvoice(await aDevice());
    const { device, invoice, billingEmail } = business;
    await recordPayment(device, { invoiceId: invoice.id, amount: '50', paidOn: TODAY });

    await remindClient(device, invoice);

    await whenDeliveriesAre(business, [{ state: 'sent' }]);
    expect(server.mailsTo(billingEmail)).toMatchObject([
      {
        subject: 'Reminder: invoice INV-0001 from Quill Studio',
        text: expect.stringContaining('Still to pay: €150.00'),
      },
    ]);
  });
});

describe('a mail server that refuses', () => {
  async function aRefusedInvoice(responseCode: number, state: string) {
    const business = await aDraft(await aDevice());
    server.inbox.refuseMail(responseCode, 'Not now');
    await send(business);
    const invoice = await whenDeliveriesAre(business, [{ state, reason: expect.any(String) }]);
    server.inbox.acceptMail();
    return { ...business, invoice };
  }

  test('for good leaves the invoice issued, and the email failed with the reason', async () => {
    const { invoice } = await aRefusedInvoice(550, 'failed');

    expect(invoice).toMatchObject({
      number: 'INV-0001',
      deliveries: [{ reason: 'The mail server answered: 550 Not now' }],
    });
  });

  test('for the moment leaves the email queued', async () => {
    const { invoice } = await aRefusedInvoice(451, 'queued');

    expect(invoice.deliveries[0].reason).toBe('The mail server answered: 451 Not now');
  });

  test('skips no number', async () => {
    const business = await aRefusedInvoice(550, 'failed');

    expect((await issueAnother(business)).number).toBe('INV-0002');
  });

  test('can be sent the invoice again', async () => {
    const business = await aRefusedInvoice(550, 'failed');

    await emailInvoice(business.device, business.invoice, emailTo(business.billingEmail));

    await whenDeliveriesAre(business, [{ state: 'failed' }, { state: 'sent' }]);
    expect(server.mailsTo(business.billingEmail)).toHaveLength(1);
  });

  test('the client’s address alone fails the email, though the seller’s copy went', async () => {
    const business = await aDraft(await aDevice());
    vi.spyOn(server.services.mailer, 'send').mockResolvedValueOnce({
      rejected: [business.billingEmail],
    });

    await send(business);

    const { deliveries } = await whenDeliveriesAre(business, [{ state: 'failed' }]);
    expect(deliveries[0].reason).toBe(`The mail server refused ${business.billingEmail}.`);
  });
});

describe('a mail server that is down', () => {
  async function aWaitingInvoice() {
    const business = await aDraft(await aDevice());
    const bringUp = await takeMailServerDown(server);
    await send(business);
    const invoice = await whenDeliveriesAre(business, [{ reason: expect.any(String) }]);
    return { ...business, invoice, delivery: invoice.deliveries[0], bringUp };
  }

  test('leaves the invoice issued, and the email queued with the reason', async () => {
    const { invoice } = await aWaitingInvoice();

    expect(invoice).toMatchObject({
      number: 'INV-0001',
      deliveries: [{ state: 'queued', reason: 'It could not be handed to the mail server.' }],
    });
  });

  test('skips no number', async () => {
    const business = await aWaitingInvoice();

    expect((await issueAnother(business)).number).toBe('INV-0002');
  });

  test('gets the email at the next try once it is back', async () => {
    const business = await aWaitingInvoice();
    business.bringUp();

    await retryDelivery(server, business.delivery.id);

    await whenDeliveriesAre(business, [{ state: 'sent', reason: null }]);
    expect(server.mailsTo(business.billingEmail)).toHaveLength(1);
  });

  test('fails the email at the last try', async () => {
    const business = await aWaitingInvoice();

    await retryDelivery(server, business.delivery.id, { isLast: true });

    const { deliveries } = await whenDeliveriesAre(business, [{ state: 'failed' }]);
    expect(deliveries[0].reason).toBe('It could not be handed to the mail server.');
  });

  test('gets only the newer email when the invoice is sent again meanwhile', async () => {
    const business = await aWaitingInvoice();
    business.bringUp();

    await emailInvoice(business.device, business.invoice, emailTo(business.billingEmail));

    const { deliveries } = await whenDeliveriesAre(business, [{ state: 'sent' }]);
    expect(deliveries[0].sequence).toBe(2);
  });

  test('never gets the email of an invoice that is voided meanwhile', async () => {
    const { device, invoice } = await aWaitingInvoice();

    await voidInvoice(device, invoice.id);

    const { deliveries } = await readInvoice(device, invoice.id);
    expect(deliveries).toMatchObject([
      { state: 'failed', reason: 'The invoice was voided first.' },
    ]);
  });
});
