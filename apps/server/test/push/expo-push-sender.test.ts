import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { startExpoStandIn } from './expo-stand-in.ts';

const expo = await startExpoStandIn();
afterAll(expo.close);
beforeEach(() => void expo.sends.splice(0));

// The SDK reads its address as it loads.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const realFetch = fetch;
vi.stubGlobal('fetch', (url, init) =>
  url.startsWith(expo.url)
    ? realFetch(url, init)
    : Promise.reject(new Error(`Not the stand-in: ${url}`)),
);

const { createExpoPushSender } = await import('../../src/push/expo-push-sender.ts');
const sender = createExpoPushSender({ EXPO_ACCESS_TOKEN: 'secret' });

const tokenOf = (name) => `ExponentPushToken[${name}]`;
const aMessage = (name, platform = 'android') => ({
  token: tokenOf(name),
  platform,
  data: { type: 'sync' },
});

test.each([
  ['android', 'high'],
  ['ios', 'normal'],
])('a push to %s holds only data, at %s priority', async (platform, priority) => {
  await sender.send([aMessage('a', platform)]);

  expect(expo.sends).toEqual([
    {
      authorization: 'Bearer secret',
      messages: [
        {
          to: 'ExponentPushToken[a]',
          data: { type: 'sync' },
          contentAvailable: true,
          priority,
          ttl: 3600,
        },
      ],
    },
  ]);
});

test('messages go 100 at a time', async () => {
  await sender.send(Array.from({ length: 250 }, (_, index) => aMessage(index)));

  expect(expo.sends.map(({ messages }) => messages.length)).toEqual([100, 100, 50]);
});

test('only an unregistered device makes its token dead, in whichever chunk', async () => {
  const firstChunk = Array.from({ length: 100 }, (_, index) => aMessage(index));

  const { failures } = await sender.send([...firstChunk, aMessage('busy'), aMessage('gone')]);

  expect(failures).toEqual([
    { token: tokenOf('busy'), reason: 'MessageRateExceeded', isTokenDead: false },
    { token: tokenOf('gone'), reason: 'DeviceNotRegistered', isTokenDead: true },
  ]);
});

test('a receipt tells of a token that was found dead later', async () => {
  const { tickets } = await sender.send([aMessage('a'), aMessage('late')]);

  expect(await sender.readReceipts(tickets)).toMatchObject([
    { token: tokenOf('late'), isTokenDead: true },
  ]);
});
