import { aBusiness, logTime } from '@focus/client/test/invoices/builders';
import { accountOf } from '@focus/client/test/test-device';

import { expect, signIn, test } from './fixtures.ts';

test.beforeEach(async ({ page, server, world }) => {
  const device = await world.aDevice();
  await logTime(await aBusiness(device));
  await device.sync.now();

  await signIn(page, server, accountOf(device).email);
  await page.goto('/invoices');
  await page.getByRole('button', { name: 'Bill Paper Otter Books' }).click();
});

test('a preview hands the PDF to the browser’s viewer', async ({ page }) => {
  await page.getByRole('button', { name: 'Preview' }).click();

  const type = await page
    .getByTitle('Invoice PDF')
    .evaluate(async (frame) => (await (await fetch(frame.src)).blob()).type);
  expect(type).toBe('application/pdf');
});

test('sharing an invoice downloads its PDF', async ({ page }) => {
  await page.getByRole('button', { name: 'Send' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share' }).click();

  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
});
