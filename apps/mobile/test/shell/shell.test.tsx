import { addEntry, editCard, startFocus, update } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf, goOffline, goOnline, signInAs } from '@focus/client/test/test-device';
import { MAX_CHANGES_PER_PUSH } from '@focus/domain';
import { anEmail, latestCode } from '@focus/server/test/addresses';
import { seconds } from '@focus/server/test/test-clock';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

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

  /** One request to the path gets its reply, edited. Later ones wait until the result is called. */
  function holdAfterOne({ adapters }, path: string, edit = (reply) => reply) {
    const { promise: held, resolve: letGo } = Promise.withResolvers();
    let count = 0;

    adapters.fetch = async (url: string, init) => {
      const send = () => adapters.network.fetch(url, init);
      if (!url.endsWith(path)) return send();
      if (count++ > 0) return held.then(send);
      return Response.json(edit(await (await send()).json()));
    };
    return letGo;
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

  test('a long queue counts down as it is sent', async () => {
    const app = await aSignedInApp();
    const { cardId } = await aBoardWithCard(app.device);
    await goOffline(app.device);
    for (let count = 0; count < MAX_CHANGES_PER_PUSH + 7; count++) {
      await editCard(app.device, cardId, { title: `Take ${count}` });
    }
    await show(app);
    await screen.findByText('Offline · 107 queued');
    const letGo = holdAfterOne(app.device, '/api/sync/push');

    const sending = goOnline(app.device);

    await screen.findByText('Sending · 7 left').finally(letGo);
    await sending;
    await waitFor(() => expect(screen.queryByText(/Sending/)).toBeNull());
  });

  test('the first sync shows how far it has come', async () => {
    const app = await launchApp();
    const firstScopeOfTwo = (reply) => ({ ...reply, pages: reply.pages.slice(0, 1) });
    const letGo = holdAfterOne(app.device, '/api/sync/pull', firstScopeOfTwo);
    await show(app);

    const signingIn = signInAs(app.device, server, anEmail());

    await waitFor(() => expect(screen.getByRole('progressbar')).toHaveTextContent('50%')).finally(
      letGo,
    );
    await signingIn;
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

describe('work that is spared', () => {
  async function anAppAfterTime() {
    const app = await aSignedInApp();
    const { projectId, cardId } = await aBoardWithCard(app.device);
    await show(app, '/time');
    await screen.findByRole('heading', { name: '0m' });

    const start = app.device.now();
    const logTime = () =>
      addEntry(app.device, { projectId, task: 'Call', start, durationSec: 600 });
    return { ...app, cardId, logTime };
  }

  async function leaveForMore() {
    await openTab('More');
    await screen.findByText('Timer lengths');
  }

  test('a tab that is out of view reads nothing after an edit', async () => {
    const { device, logTime } = await anAppAfterTime();
    await leaveForMore();
    const read = jest.spyOn(device, 'read');

    await logTime();
    await device.sync.now();

    expect(read.mock.calls.map(([query]) => query.key[0])).not.toContain('timesheetTotals');
  });

  test('it shows the edit once it is back in view', async () => {
    const { device, logTime } = await anAppAfterTime();
    await leaveForMore();
    await logTime();
    await device.sync.now();

    await openTab('Time');

    expect(await screen.findByRole('heading', { name: '10m' })).toBeVisible();
  });

  test('a tab under a pushed screen keeps up, since a swipe back reveals it', async () => {
    const { cardId, logTime } = await anAppAfterTime();
    router.push(`/card/${cardId}`);
    await screen.findByDisplayValue('Checkout flow');

    await logTime();

    expect(
      await screen.findByRole('heading', { name: '10m', includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('an idle app', () => {
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  test('asks neither the server nor its database for anything, even with a timer running', async () => {
    const { device, ...app } = await aSignedInApp();
    const { boardId, cardId } = await aBoardWithCard(device);
    await startFocus(device, cardId);
    await device.sync.now();
    await show(app, `/board/${boardId}`);
    await screen.findByText('25:00');
    await device.sync.now();
    await jest.advanceTimersByTimeAsync(seconds(2));
    const request = jest.spyOn(device.adapters, 'fetch');
    const statement = jest.spyOn(device.adapters.database, 'all');

    // Any longer, and the socket would rightly count as dead: the server's heartbeat keeps real time.
    await jest.advanceTimersByTimeAsync(seconds(40));

    expect([...request.mock.calls, ...statement.mock.calls]).toEqual([]);
  });
});
