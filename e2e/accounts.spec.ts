import { expect, signIn, test } from './fixtures.ts';

const button = (page, name: string) => page.getByRole('button', { name, exact: true });

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page, 'Sign out here').click();
  await button(page, 'Email me a code').waitFor();
}

test('a passkey added in the browser signs in', async ({ page, context, server }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signIn(page, server);
  await page.goto('/more/account');
  await button(page, 'Add a passkey').click();
  await page.getByText('Not used yet').waitFor();
  await signOut(page);

  await button(page, 'Use a passkey').click();

  await expect(button(page, 'Create board')).toBeVisible();
});

test('signing out offline leaves no usable cookie', async ({ page, context, server }) => {
  const refresh = async () => (await page.request.post('/api/auth/refresh', { data: {} })).status();
  await signIn(page, server);
  await page.goto('/more/account');
  await page.getByText('This device').waitFor();
  expect(await refresh()).toBe(200);
  await context.setOffline(true);

  await signOut(page);

  await context.setOffline(false);
  expect(await refresh()).toBe(401);
});
