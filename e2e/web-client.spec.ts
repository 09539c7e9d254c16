import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf } from '@focus/client/test/test-device';

import { expect, signIn, test } from './fixtures.ts';

test('it opens offline, with its data', async ({ page, context, server, world }) => {
  const phone = await world.aDevice();
  await aBoardWithCard(phone, { name: 'Storefront' });
  await phone.sync.now();
  await signIn(page, server, accountOf(phone).email);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByRole('button', { name: /Storefront/ })).toBeVisible();
  await expect(page.getByText('Offline')).toBeVisible();
});

test('"Use here" moves the app to a second tab', async ({ page, context, server }) => {
  await signIn(page, server);
  const secondTab = await context.newPage();
  await secondTab.goto('/');

  await secondTab.getByRole('button', { name: 'Use here' }).click();

  await expect(secondTab.getByRole('button', { name: 'Create board' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
});

test('Chromium would install it', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Every test's window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a page is checked anew each time, and runs only its own scripts', async ({ request }) => {
  const response = await request.get('/more/account', { headers: { accept: 'text/html' } });

  expect(response.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
  });
});

test('the bundle comes compressed, to be kept for good', async ({ request }) => {
  const [bundle] = (await (await request.get('/')).text()).match(/\/_expo\/[^"]+\.js/);

  expect((await request.get(bundle)).headers()).toMatchObject({
    'cache-control': 'max-age=31536000, immutable',
    'content-encoding': 'br',
  });
});
