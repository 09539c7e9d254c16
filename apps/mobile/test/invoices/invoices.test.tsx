import { editBusinessProfile } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { aBusiness, aDraft, anInvoice, logTime } from '@focus/client/test/invoices/builders';
import { goOffline, rowsOf } from '@focus/client/test/test-device';
import { days } from '@focus/server/test/test-clock';
import { fireEvent, screen } from '@testing-library/react-native';

import { aSignedInApp, GERMAN, show } from '../test-app';
import { fillIn, press } from '../user';
import { server, world } from '../world';

// Metro takes the library's source, as its package.json asks. Its build cannot pass codegen.
jest.mock('react-native-pdf-renderer', () => jest.requireActual('react-native-pdf-renderer/src'));

async function showDraft(overrides?) {
  const app = await aSignedInApp(overrides);
  const business = await aDraft(app.device);
  await show(app, `/draft/${business.draftId}`);
  await screen.findByText('Subtotal');
  return { ...business, app };
}

async function showInvoice() {
  const app = await aSignedInApp();
  const business = await anInvoice(app.device);
  await show(app, `/invoices/${business.invoice.id}`);
  await screen.findByText('Amount due');
  return business;
}

describe('the Invoices tab', () => {
  async function showUnbilledTime() {
    const app = await aSignedInApp();
    const business = await aBusiness(app.device);
    await logTime(business, { durationSec: 5400 });
    await logTime(business, { start: '2027-03-03T09:00:00.000Z', durationSec: 3600 });
    await show(app, '/invoices');
    return business;
  }

  test('2.5 hours at 80 with 10% tax make a line of 200.00 and a total of 220.00, and sending bills them', async () => {
    const { device } = await showUnbilledTime();
    await press('Bill Paper Otter Books');
    await press('Tax: 0%');
    await fillIn('Tax %', '10');
    await press('Save tax');
    expect(await screen.findByText('€220.00')).toBeVisible();
    expect(screen.getByRole('button', { name: /Checkout flow/ })).toHaveTextContent(/€200.00$/);

    await press('Send');
    await press('Send email');

    await screen.findByText('Time marked as billed');
    const [invoice] = await rowsOf(device, 'invoices');
    expect(invoice.total).toBe('220.00');
    expect(await rowsOf(device, 'sessions')).toMatchObject([
      { invoiceId: invoice.id },
      { invoiceId: invoice.id },
    ]);
  });

  test('three taps send a returning client their invoice', async () => {
    const { billingEmail } = await showUnbilledTime();

    await press('Bill Paper Otter Books');
    await press('Send');
    await press('Send email');

    await screen.findByText('Emailed with PDF');
    expect(await server.mailsTo(billingEmail)).toHaveLength(1);
  });

  test('time with no client can be billed once its project is given one', async () => {
    const app = await aSignedInApp();
    await aBusiness(app.device);
    await logTime({
      device: app.device,
      ...(await aBoardWithCard(app.device, { name: 'Website' })),
    });
    await show(app, '/invoices');

    await press('Choose client');
    await press('Client: No client');
    await press(/Paper Otter Books/, 'radio');
    await press('Done');

    expect(await screen.findByRole('button', { name: 'Bill Paper Otter Books' })).toBeVisible();
  });

  test('a status filter hides the other invoices', async () => {
    const app = await aSignedInApp();
    await anInvoice(app.device);
    await show(app, '/invoices');
    await screen.findByText('INV-0001 · Due 25 Mar');

    await press('Paid', 'radio');

    expect(await screen.findByRole('heading', { name: 'No paid invoices' })).toBeVisible();
  });
});

describe('a draft', () => {
  test('takes a price typed as 80,50 on a German phone, offline', async () => {
    const { device } = await showDraft({ locale: GERMAN });
    await goOffline(device);

    await press('Add line or discount');
    await fillIn('Description', 'Typeface licence');
    await fillIn('Price (EUR)', '80,50');
    await press('Save line');

    expect(await screen.findByRole('button', { name: /Typeface licence/ })).toHaveTextContent(
      /80,50\s€$/,
    );
  });

  test('cannot be sent offline, and says why', async () => {
    const { device } = await showDraft();

    await goOffline(device);
    await device.wake();

    expect(await screen.findByText(/sending need a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('whose sending fails comes back with the message that was typed', async () => {
    const { device } = await showDraft();
    await press('Send');
    await fillIn('Message', 'Thank you');
    await goOffline(device);

    await press('Send email');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Thank you');
  });

  test('with its only task left out says that there is nothing to bill', async () => {
    await showDraft();

    await press(/Checkout flow/);
    await fireEvent(await screen.findByLabelText('Bill on this invoice'), 'valueChange', false);
    await press('Done');

    expect(await screen.findByText(/There is nothing to bill/)).toBeVisible();
  });

  test('offers to include unbilled time from before its period', async () => {
    await logTime(await showDraft(), { start: '2027-02-10T09:00:00.000Z', durationSec: 1800 });
    await screen.findByText('30m from before this period is also unbilled.');

    await press('Include');

    expect(await screen.findByText('3.00 h × €80.00')).toBeVisible();
  });

  test('of a business with no name asks for one on the way to sending', async () => {
    const app = await aSignedInApp();
    const { workspaceId, draftId } = await aDraft(app.device);
    await editBusinessProfile(app.device, workspaceId, { businessName: '' });
    await show(app, `/draft/${draftId}`);

    await press('Send');
    await fillIn('Business name', 'Pebble Studio');
    await press('Save and continue');

    expect(await screen.findByRole('button', { name: 'Send email' })).toBeVisible();
  });

  test('that is shared goes to the share sheet as a numbered PDF', async () => {
    const { app } = await showDraft();

    await press('Send');
    await press('Share');

    await screen.findByText('Time marked as billed');
    expect(app.sharedFiles).toMatchObject([{ name: 'INV-0001.pdf', mimeType: 'application/pdf' }]);
  });

  test('is previewed in the phone’s PDF viewer, from a local file', async () => {
    await showDraft();

    await press('Preview');

    const viewer = await screen.findByLabelText('Invoice PDF');
    expect(viewer.children[0].props.params.source).toMatch(/^file:.*\.pdf$/);
  });
});

describe('an invoice', () => {
  test('shows what is left after a part is paid', async () => {
    await showInvoice();

    await press('Record payment');
    await fillIn('Amount (EUR)', '50');
    await press('Save payment');

    expect(await screen.findByText('€150.00')).toBeVisible();
  });

  test('that is overdue sends a reminder with one tap', async () => {
    await showInvoice();
    await world.advance(days(15));
    await screen.findByText('1 day overdue');

    await press('Send reminder');

    expect(await screen.findByText('Reminder sent')).toBeVisible();
  });

  test('whose email failed says so', async () => {
    await showInvoice();
    await server.refuseMail(550, 'No such user');

    await press('Email it');
    await press('Send email');

    expect(await screen.findByText(/The last email did not go out/)).toBeVisible();
  });

  test('that is voided offers a new draft of the same time', async () => {
    await showInvoice();

    await press('Void');
    await press('Void invoice');
    await press('New draft from this');

    expect(await screen.findByRole('button', { name: /Checkout flow/ })).toHaveTextContent(
      /€200.00$/,
    );
  });
});
