import { textOfPdf } from '@focus/server/test/invoices/read-pdf';
import { minutes } from '@focus/server/test/test-clock';

import { expect, signIn } from './fixtures.ts';
import { test } from './production.ts';

const CLIENT_EMAIL = 'billing@paperotter.example';
const TIME_LINE = 'Checkout flow Storefront 0.25 €90.00 €22.50';

test('a focus on a card becomes an invoice in the client’s inbox', async ({ page, server }) => {
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const type = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const openTab = (name) => page.getByRole('tab', { name }).click();

  await page.clock.install();
  await signIn(page, server);

  await test.step('make a board and a card', async () => {
    await press('Create board');
    await type('Board name', 'Storefront');
    await press('Create');
    await page.getByLabel('To Do column').getByRole('button', { name: 'Add card' }).click();
    await type('Card title', 'Checkout flow');
    await page.keyboard.press('Enter');
  });

  await test.step('focus for ten minutes, pause for twenty and focus for five more', async () => {
    // Online, the app would correct the browser's clock by the server's.
    await page.context().setOffline(true);
    const start = Date.now() - minutes(60);

    await page.clock.setFixedTime(start);
    await press('Focus on Checkout flow');
    await press('Checkout flow 25:00');
    await page.clock.setFixedTime(start + minutes(10));
    await press('Pause');
    await page.getByRole('button', { name: 'Resume', exact: true }).waitFor();
    await page.clock.setFixedTime(start + minutes(30));
    await press('Resume');
    await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
    await page.clock.setFixedTime(start + minutes(35));
    await press('Stop');
    await page.getByRole('button', { name: 'Focus on Checkout flow' }).waitFor();

    await page.clock.setSystemTime(Date.now());
    await page.context().setOffline(false);
  });

  await test.step('find the session in the timesheet', async () => {
    await openTab('Time');

    await expect(
      page.getByRole('button', { name: /^Checkout flow Storefront.* 15m$/ }),
    ).toBeVisible();
  });

  await test.step('give the time a client and a rate', async () => {
    await openTab('Invoices');
    await press('Choose client');
    await press('Client: No client');
    await type('Client name', 'Paper Otter Books');
    await type('Billing email', CLIENT_EMAIL);
    await page.getByRole('button', { name: 'Currency' }).click();
    await type('Search', 'EUR');
    await page.getByRole('radio', { name: 'EUR · Euro' }).click();
    await type('Hourly rate', '90');
    await press('Save client');
    await press('Done');
  });

  await test.step('preview the invoice', async () => {
    await press('Bill Paper Otter Books');
    await press('Preview');
    await type('Business name', 'Quill Studio');
    await press('Save and continue');

    const preview = await page
      .getByTitle('Invoice PDF')
      .evaluate(async (frame) => [...(await (await fetch(frame.src)).bytes())]);
    expect(await textOfPdf(preview)).toContain(TIME_LINE);
    await press('Close');
  });

  await test.step('email it', async () => {
    await press('Send');
    await press('Send email');

    await expect(page.getByText('Emailed with PDF')).toBeVisible();
  });

  const attachments = server.mailsTo(CLIENT_EMAIL).flatMap((mail) => mail.attachments);
  expect(attachments.map(({ filename }) => filename)).toEqual(['INV-0001.pdf']);
  const text = await textOfPdf(attachments[0].content);
  expect(text).toMatch(/Quill Studio.*INV-0001.*Paper Otter Books/);
  expect(text).toContain(TIME_LINE);
  expect(text).toContain('Total €22.50');
});
