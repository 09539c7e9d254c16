import { update } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf, goOffline, goOnline } from '@focus/client/test/test-device';
import { anEmail, latestCode } from '@focus/server/test/addresses';
import { screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, launchApp, show } from '../test-app';
import { fillIn, openTab, press } from '../user';
import { server } from '../world';

async function askForCode(email: string) {
  await fillIn('Email', email);
  await press('Email me a code');
}

describe('signing in', () => {
  test('a fresh account lands on an empty Boards with the create button', async () => {
    const email = anEmail();
    await show(await launchApp());
    await askForCode(email);
    await screen.findByLabelText('Six-digit code');

    await fillIn('Six-digit code', await latestCode(server, email));

    expect(await screen.findByRole('heading', { name: 'Start with a board' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create board' })).toBeEnabled();
  });

  test('a malformed address gets a message, and stays as typed', async () => {
    await show(await launchApp());

    await askForCode('mara@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mara@');
  });

  test('a wrong code gets a message', async () => {
    const email = anEmail();
    await show(await launchApp());
    await askForCode(email);
    await screen.findByLabelText('Six-digit code');

    await fillIn(
      'Six-digit code',
      (await latestCode(server, email)) === '000000' ? '000001' : '000000',
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is not right/);
  });

  test('an unreachable server says to retry', async () => {
    const app = await launchApp();
    app.device.adapters.network.goOffline();
    await show(app);

    await askForCode(anEmail());

    expect(await screen.findByRole('alert')).toHaveTextContent('Sign-in unavailable, retry');
  });
});

describe('sync', () => {
  async function anAppWithQueuedWork() {
    const app = await aSignedInApp();
    await goOffline(app.device);
    await aBoardWithCard(app.device);
    await show(app);
    return app;
  }

  const forceNewEmail = (device) =>
    device.change('Edit profile', [
      update('users', accountOf(device).userId, { email: anEmail() }),
    ]);

  test('offline, a badge counts the unsent changes', async () => {
    await anAppWithQueuedWork();

    expect(await screen.findByText('Offline · 2 queued')).toBeVisible();
  });

  test('the badge goes once the device is back online', async () => {
    const { device } = await anAppWithQueuedWork();
    await screen.findByText(/Offline/);

    await goOnline(device);

    await waitFor(() => expect(screen.queryByText(/Offline/)).toBeNull());
  });

  test('a refused change shows the "Not allowed" toast', async () => {
    const app = await aSignedInApp();
    await show(app);
    await screen.findByRole('button', { name: 'Create board' });

    await forceNewEmail(app.device);

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  test('a refused change can be read under "Couldn\'t sync"', async () => {
    const app = await aSignedInApp();
    await forceNewEmail(app.device);
    await app.device.sync.now();
    await show(app);
    await screen.findByRole('button', { name: 'Create board' });

    await openTab('More');
    await press(/Couldn't sync/);

    expect(await screen.findByText('That cannot be changed from the app.')).toBeVisible();
  });
});
