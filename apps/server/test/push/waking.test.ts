import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { readPushReceipts, wakePhones } from '../../src/push/wake-phones.ts';
import { anApiBoard, anApiPerson, creating, post } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { aRunOn } from '../timer/builders.ts';

const server = await serverForFile();
const { services, pushSender } = server;

async function aRegisteredPhone({
  email = undefined,
  token = `ExponentPushToken[${randomUUID()}]`,
} = {}) {
  const phone = await anApiPerson(server, email);
  await phone.call('/api/push/token', { token, platform: 'ios' });
  return { ...phone, token };
}

const holdersOf = (token) =>
  services.db.selectFrom('device_tokens').select('deviceId').where('token', '=', token).execute();

test("a change to the timer wakes the person's other phones, and only those", async () => {
  const phone = await aRegisteredPhone();
  const tablet = await aRegisteredPhone({ email: phone.email });
  await aRegisteredPhone();

  await phone.push([creating('runs', aRunOn(await anApiBoard(phone)))]);

  await expect
    .poll(() => pushSender.sent)
    .toEqual([{ token: tablet.token, platform: 'ios', data: { type: 'sync' } }]);
});

test('a token moves to whoever signs in on its phone next', async () => {
  const { token } = await aRegisteredPhone();

  const { deviceId } = await aRegisteredPhone({ token });

  expect(await holdersOf(token)).toEqual([{ deviceId }]);
});

test('signing out drops the token', async () => {
  const phone = await aRegisteredPhone();

  await phone.call('/api/auth/sign-out');

  expect(await holdersOf(phone.token)).toEqual([]);
});

test('registering takes a signed-in device', async () => {
  const reply = await post(server, '/api/push/token', {
    token: 'ExponentPushToken[a]',
    platform: 'ios',
  });

  expect(reply.status).toBe(401);
});

test('what is not a push token is refused', async () => {
  const phone = await anApiPerson(server);

  const reply = await phone.call('/api/push/token', { token: 'hello', platform: 'ios' });

  expect(reply.status).toBe(400);
});

test('receipts are read 15 minutes after a push', async () => {
  const { userId, token } = await aRegisteredPhone();
  const tickets = [{ id: 'ticket', token }];
  vi.spyOn(pushSender, 'send').mockResolvedValueOnce({ tickets, failures: [] });
  const enqueue = vi.spyOn(services.jobs, 'enqueue');

  await wakePhones.run(services, { userId, deviceId: randomUUID() });

  expect(enqueue.mock.lastCall[1]).toEqual({
    job: readPushReceipts,
    data: { userId, tickets },
    delayMs: 900_000,
  });
});

test('a token that the service refuses as dead is dropped', async () => {
  const { userId, token } = await aRegisteredPhone();
  vi.spyOn(pushSender, 'send').mockResolvedValueOnce({
    tickets: [],
    failures: [{ token, isTokenDead: true }],
  });

  await wakePhones.run(services, { userId, deviceId: randomUUID() });

  expect(await holdersOf(token)).toEqual([]);
});

test.each([
  [true, 0],
  [false, 1],
])('a failed receipt with isTokenDead %s leaves %i token', async (isTokenDead, count) => {
  const { token } = await aRegisteredPhone();
  vi.spyOn(pushSender, 'readReceipts').mockResolvedValueOnce([{ token, isTokenDead }]);

  await readPushReceipts.run(services, { tickets: [{ id: 'ticket', token }] });

  expect(await holdersOf(token)).toHaveLength(count);
});

test('a phone that registers several tokens at once gets no error', async () => {
  const phone = await anApiPerson(server);
  const register = () =>
    phone.call('/api/push/token', { token: `ExpoPushToken[${randomUUID()}]`, platform: 'ios' });

  const replies = await Promise.all(Array.from({ length: 8 }, register));

  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
});
