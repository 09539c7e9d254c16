import { addPasskey, createBoard, signOut } from '@focus/client';
import { signOutFromAfar } from '@focus/client/test/accounts/builders';
import { accountOf, goOffline, rowsOf } from '@focus/client/test/test-device';
import { anEmail, latestCode } from '@focus/server/test/addresses';
import { screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { fillIn, press } from '../user';
import { server, world } from '../world';

async function signInAs(email: string) {
  await fillIn('Email', email);
  await press('Email me a code');
  await screen.findByLabelText('Six-digit code');
  await fillIn('Six-digit code', await latestCode(server, email));
}

async function anAppWithUnsentWork() {
  const app = await aSignedInApp();
  await goOffline(app.device);
  await createBoard(app.device, { name: 'Storefront' });
  return app;
}

describe('the Account screen', () => {
  test('a new name saves by itself', async () => {
    const app = await aSignedInApp();
    await show(app, '/more/account');

    await fillIn('Name', 'Mara Quill ');

    await waitFor(async () =>
      expect(await rowsOf(app.device, 'users')).toMatchObject([{ displayName: 'Mara Quill' }]),
    );
  });

  test('an added passkey is listed', async () => {
    await show(await aSignedInApp(), '/more/account');

    await press('Add a passkey');

    expect(await screen.findByText('Added today · Not used yet')).toBeVisible();
  });

  test('signing out another device turns it read-only', async () => {
    const app = await aSignedInApp();
    const tablet = await world.anotherDeviceOf(app.device);
    await show(app, '/more/account');

    await press('Sign out Test phone');
    await press('Sign out device');

    await waitFor(() => expect(accountOf(tablet).isExpired).toBe(true));
  });

  test('offline, it says what needs the server', async () => {
    await show(await anAppWithUnsentWork(), '/more/account');

    expect(await screen.findByText(/Passkeys and devices need a connection/)).toBeVisible();
  });

  test('signing out warns of unsent work', async () => {
    await show(await anAppWithUnsentWork(), '/more/account');

    await press('Sign out');

    expect(await screen.findByRole('heading', { name: 'Discard 1 unsent change?' })).toBeVisible();
  });

  test('signing out clears the cached files', async () => {
    const app = await aSignedInApp();
    await show(app, '/more/account');

    await press('Sign out');
    await press('Sign out here');

    await screen.findByRole('button', { name: 'Email me a code' });
    expect(app.adapters.accounts.clearCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('the export goes to the share sheet', async () => {
    const app = await aSignedInApp();
    await show(app, '/more/account');

    await press('Export everything');

    await waitFor(() =>
      expect(app.sharedFiles).toMatchObject([{ name: 'focus-timer-export-2027-03-11.zip' }]),
    );
  });
});

describe('deleting the account', () => {
  test('it names a board that others would lose, and waits for the address', async () => {
    const app = await aSignedInApp();
    await world.aTeammate(app.device, await createBoard(app.device, { name: 'Storefront' }));

    await show(app, '/delete-account');

    expect(await screen.findByText('1 other member')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('it ends on the sign-in screen', async () => {
    const app = await aSignedInApp();
    await show(app, '/delete-account');

    await fillIn(/Type your email address/, accountOf(app.device).email.toUpperCase());
    await press('Delete my account');

    expect(await screen.findByText(/create your account/)).toBeVisible();
  });
});

test('a passkey signs in with nothing typed', async () => {
  const app = await aSignedInApp();
  await addPasskey(app.device, app.adapters.accounts.authenticator);
  await signOut(app.device);
  await show(app);

  await press('Use a passkey');

  expect(await screen.findByRole('button', { name: 'Create board' })).toBeVisible();
});

describe('a read-only device', () => {
  async function showSignInAgain() {
    const app = await anAppWithUnsentWork();
    const laptop = await signOutFromAfar(world, app.device);
    await show(app);
    await press(/Read-only/);
    return laptop;
  }

  test('"Not now" leads back to the work', async () => {
    await showSignInAgain();

    await press('Not now');

    expect(await screen.findByRole('button', { name: /Storefront/ })).toBeVisible();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  test('signing in again sends its queue', async () => {
    const laptop = await showSignInAgain();

    await signInAs(accountOf(laptop).email);

    await waitFor(async () => expect(await rowsOf(laptop, 'boards')).toHaveLength(1));
  });

  test('another person signs in only after agreeing to discard its queue', async () => {
    await showSignInAgain();
    await signInAs(anEmail('theo'));

    await press('Discard and sign in');

    expect(await screen.findByRole('heading', { name: 'Start with a board' })).toBeVisible();
  });
});
