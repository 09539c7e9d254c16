import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { describe, expect, test } from 'vitest';
import WebSocket from 'ws';

import { anEmail, latestCode } from '../addresses.ts';
import { A_PHONE, post } from '../api-person.ts';
import { spendMailAllowance } from './mail-allowance.ts';
import { serverForFile } from '../server-for-file.ts';
import { hours, minutes } from '../test-clock.ts';

const server = await serverForFile({
  settings: {
    TRUSTED_PROXIES: '127.0.0.1',
    HOURLY_CODES_PER_ADDRESS: '3',
    DAILY_GUESSES_PER_ADDRESS: '6',
    HOURLY_SIGN_IN_REQUESTS_PER_SOURCE: '2',
    DAILY_MAILS_PER_SOURCE: '101',
  },
});

const aSource = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
const from = (source: string) => ({ 'x-forwarded-for': source });
const inParallel = (length: number, send) => Promise.all(Array.from({ length }, () => send()));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

const askForCode = (email) => post(server, '/api/auth/code', { email }, from(aSource()));
const guess = (email, code) =>
  post(server, '/api/auth/sign-in', { email, code, device: A_PHONE }, from(aSource()));
const startSignIn = (source) => post(server, '/api/auth/passkey/options', {}, from(source));

describe('by address', () => {
  test('parallel requests from many sources mail no more codes than the limit', async () => {
    const email = anEmail();

    await inParallel(8, () => askForCode(email));

    expect(server.mailsTo(email)).toHaveLength(3);
  });

  test('the refusal says how long to wait', async () => {
    const email = anEmail();
    await inParallel(3, () => askForCode(email));
    await server.advance(minutes(20));

    expect(await askForCode(email)).toMatchObject({
      status: 429,
      body: { message: 'Too many codes were sent to this address. Try again in 40 minutes.' },
    });
  });

  test('the count starts over after an hour', async () => {
    const email = anEmail();
    await inParallel(4, () => askForCode(email));

    await server.advance(hours(1));

    expect((await askForCode(email)).status).toBe(200);
  });

  test('guesses are counted across codes', async () => {
    const email = anEmail();
    for (const count of [3, 3]) {
      await askForCode(email);
      const wrong = (await latestCode(server, email)) === '000000' ? '000001' : '000000';
      await inParallel(count, () => guess(email, wrong));
    }
    await askForCode(email);

    expect((await guess(email, await latestCode(server, email))).status).toBe(429);
  });
});

describe('by source', () => {
  test('one source cannot mail codes to ever more addresses', async () => {
    const source = from(aSource());

    const replies = await inParallel(3, () =>
      post(server, '/api/auth/code', { email: anEmail() }, source),
    );

    expect(statusesOf(replies)).toEqual([200, 200, 429]);
  });

  test('the addresses of one IPv6 network are one source', async () => {
    const replies = await Promise.all(
      ['2001:db8::1', '2001:db8::2', '2001:db8::3'].map(startSignIn),
    );

    expect(statusesOf(replies)).toEqual([200, 200, 429]);
  });

  test('only the address that the trusted proxy saw counts', async () => {
    const seen = aSource();

    const replies = await inParallel(3, () => startSignIn(`${aSource()}, ${seen}`));

    expect(statusesOf(replies)).toEqual([200, 200, 429]);
  });
});

describe('of mail to other people', () => {
  const invite = (userId, count, ip = aSource()) =>
    spendMailAllowance(server, { userId, ip, kind: 'invitation', count });

  test('the invitation after a hundred in a day is refused', async () => {
    const userId = randomUUID();
    await invite(userId, 100);

    await expect(invite(userId, 1)).rejects.toThrow(
      'You can send 100 invitation emails a day. Try again in 24 hours.',
    );
  });

  test('a refused request uses nothing up', async () => {
    const userId = randomUUID();
    await expect(invite(userId, 101)).rejects.toThrow();

    await expect(invite(userId, 100)).resolves.toBeUndefined();
  });

  test('a new account on the same network brings no new allowance', async () => {
    const [email, source] = [anEmail(), aSource()];
    await invite(randomUUID(), 100, source);
    await invite(randomUUID(), 1, source);
    await askForCode(email);
    const { accessToken } = (await guess(email, await latestCode(server, email))).body;
    const call = (path, body) =>
      post(server, path, body, { ...from(source), authorization: `Bearer ${accessToken}` });
    const [billing] = (await call('/api/sync/pull', { epoch: null, cursors: {} })).body.pages;
    const teamId = billing.rows.workspaces[0].id;

    const reply = await call('/api/invitations/send', { teamId, role: 'owner', email: anEmail() });

    expect(reply.body.message).toMatch(/^Too many emails were sent from this network/);
  });

  test('a name or subject that looks encoded is not decoded', async () => {
    const to = anEmail();
    const text = '=?utf-8?B?QmFuaw==?=';

    await server.services.mailer.send({ to, senderName: text, subject: text, text });

    const [mail] = server.mailsTo(to);
    expect([mail.subject, mail.from.value[0].name]).toEqual(
      Array(2).fill('= ?utf-8?B?QmFuaw== ?='),
    );
  });

  test('a line break in a name or subject starts no header', async () => {
    const to = anEmail();
    const text = 'Quill\r\nBcc: other@focus.example';

    await server.services.mailer.send({ to, senderName: text, subject: text, text });

    expect(server.mailsTo(to)[0].headers.has('bcc')).toBe(false);
    expect(server.mailsTo(to)[0].recipients).toEqual([to]);
  });
});

describe('of size', () => {
  test('a request over the limit is refused, and the limit is named', async () => {
    const reply = await server.app
      .inject()
      .post('/api/sync/push')
      .body({ padding: 'x'.repeat(2_100_000) });

    expect(reply.statusCode).toBe(413);
    expect(reply.json()).toEqual({ message: 'That is too large to send. The limit is 2 MB.' });
  });

  test('a socket that sends too long a message is closed as "too big"', async () => {
    const socket = new WebSocket(`${server.url}/api/sync/live`);
    await once(socket, 'open');

    socket.send('x'.repeat(5000));

    expect((await once(socket, 'close'))[0]).toBe(1009);
  });
});
