import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf } from '@focus/client/test/test-device';

import { expect, signIn, test } from './fixtures.ts';

test('after a reload the browser is still signed in, and hears of a new board', async ({
  page,
  server,
  world,
}) => {
  const phone = await world.aDevice();
  await signIn(page, server, accountOf(phone).email);
  await page.reload();

  await aBoardWithCard(phone, { name: 'Storefront' });

  await expect(page.getByRole('button', { name: /Storefront/ })).toBeVisible();
});

test('a change of colour scheme shows even while the page is redrawing', async ({ page }) => {
  await page.goto('/sign-in');
  const heading = page.getByRole('heading', { name: /Focus on the work/ });
  await page.getByLabel('Email', { exact: true }).focus();
  await page.evaluate(() => setInterval(() => document.execCommand('insertText', false, 'a')));

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(heading).toHaveCSS('color', 'rgb(245, 241, 235)');
});
