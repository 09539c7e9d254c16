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

const TEXT_COLORS = { light: 'rgb(28, 25, 23)', dark: 'rgb(245, 241, 235)' };

test('a change of colour scheme shows even while the page is redrawing', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  const heading = page.getByRole('heading', { name: 'Start with a board' });

  // A resize redraws the page. Only now and then does that fall between a change and its event.
  for (let turn = 0; turn < 20; turn++) {
    const colorScheme = turn % 2 === 0 ? 'dark' : 'light';
    await Promise.all([
      page.setViewportSize({ width: 400 + turn, height: 844 }),
      page.emulateMedia({ colorScheme }),
    ]);

    await expect(heading).toHaveCSS('color', TEXT_COLORS[colorScheme]);
  }
});
