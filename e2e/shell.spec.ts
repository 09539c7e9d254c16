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
