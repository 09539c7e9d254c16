import { readFile } from 'node:fs/promises';

import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf } from '@focus/client/test/test-device';
import { anEntry } from '@focus/client/test/time/builders';

import { expect, signIn, test } from './fixtures.ts';

test.beforeEach(async ({ page, server, world }) => {
  const device = await world.aDevice();
  await anEntry(device, await aBoardWithCard(device), { task: 'Çağrı', start: device.now() });
  await device.sync.now();

  await signIn(page, server, accountOf(device).email);
  await page.goto('/time');
});

test('the browser draws a bar for the project', async ({ page }) => {
  const chart = page.getByRole('img', { name: 'Time by project: Storefront, 1h 00m' });

  await expect(chart.locator('path[fill="#3868B0"]')).toBeVisible();
});

test('Export CSV downloads UTF-8 with a byte order mark', async ({ page }) => {
  const downloading = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  const text = await readFile(await (await downloading).path(), 'utf8');
  expect(text).toMatch(/^\ufeffdate,.*,Çağrı,/s);
});
