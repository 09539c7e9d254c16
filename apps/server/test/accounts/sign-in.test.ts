import { expect, test } from 'vitest';

import { anEmail, latestCode } from '../addresses.ts';
import { A_PHONE, anApiPerson, post } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { minutes } from '../test-clock.ts';

const server = await serverForFile();

async function aMailedCode() {
  const email = anEmail();
  await post(server, '/api/auth/code', { email });
  return { email, code: await latestCode(server, email) };
}

const signIn = (proof, device = A_PHONE) => post(server, '/api/auth/sign-in', { ...proof, device });
const refresh = (refreshToken) => post(server, '/api/auth/refresh', { refreshToken });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a new account gets a name from its address and the time zone of its device', async () => {
  const person = await anApiPerson(server, anEmail('mara.quill+work'));

  expect(await person.rows('users')).toMatchObject([
    { displayName: 'Mara Quill', timeZone: 'Europe/Berlin' },
  ]);
});

test('an address is the same account however it is typed', async () => {
  const first = await anApiPerson(server);
  const email = ` ${first.email.toUpperCase()} `;
  await post(server, '/api/auth/code', { email });

  const second = await signIn({ email, code: await latestCode(server, first.email) });

  expect(second.body.userId).toBe(first.userId);
});

test('a malformed address is refused with a message', async () => {
  const reply = await post(server, '/api/auth/code', { email: 'mara@' });

  expect(reply).toMatchObject({
    status: 400,
    body: { message: 'email: Enter an email address such as name@example.com' },
  });
});

test('a code works once', async () => {
  const proof = await aMailedCode();

  const replies = await Promise.all([signIn(proof), signIn(proof)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async () => {
  const proof = await aMailedCode();

  await server.advance(minutes(10));

  expect((await signIn(proof)).status).toBe(400);
});

test('five wrong guesses use a code up', async () => {
  const { email, code } = await aMailedCode();

  await Promise.all(Array.from({ length: 5 }, () => signIn({ email, code: otherThan(code) })));

  expect((await signIn({ email, code })).status).toBe(400);
});

test('an access token expires after fifteen minutes', async () => {
  const person = await anApiPerson(server);

  await server.advance(minutes(15));

  expect((await person.pushAll([])).status).toBe(401);
});

test('a refresh token still works when the reply to it was lost', async () => {
  const person = await anApiPerson(server);
  await refresh(person.refreshToken);

  expect((await refresh(person.refreshToken)).status).toBe(200);
});

test('a refresh token stops working once its successor is used', async () => {
  const person = await anApiPerson(server);
  const successor = (await refresh(person.refreshToken)).body.refreshToken;
  await refresh(successor);

  expect((await refresh(person.refreshToken)).status).toBe(401);
});

test('an access token cannot stand in for a refresh token', async () => {
  const person = await anApiPerson(server);

  expect((await refresh(person.accessToken)).status).toBe(401);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const reply = await signIn(await aMailedCode(), { ...A_PHONE, refreshTokenIn: 'cookie' });

  expect(reply.body.refreshToken).toBeUndefined();
  expect(reply.headers.get('set-cookie')).toMatch(/^refresh_token=.+HttpOnly/);
});

test("reusing an overtaken refresh token ends that device's access", async () => {
  const person = await anApiPerson(server);
  const successor = (await refresh(person.refreshToken)).body.refreshToken;
  await refresh(successor);

  await refresh(person.refreshToken);

  expect((await refresh(successor)).status).toBe(401);
  expect((await person.pushAll([])).status).toBe(401);
});

test('a known and an unknown address get the same answers', async () => {
  async function answersFor(email) {
    const asked = await post(server, '/api/auth/code', { email });
    const guessed = await signIn({ email, code: otherThan(await latestCode(server, email)) });
    return [asked.status, asked.body, guessed.status, guessed.body];
  }
  const known = await anApiPerson(server);

  expect(await answersFor(known.email)).toEqual(await answersFor(anEmail()));
});

test.each([
  ['both of its cookies', 2, 200],
  ['only the cookie that a script cannot delete', 1, 401],
])('a browser that refreshes with %s (%i) gets %i', async (_cookies, count, status) => {
  const reply = await signIn(await aMailedCode(), { ...A_PHONE, refreshTokenIn: 'cookie' });
  const cookies = reply.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);

  const cookie = cookies.slice(0, count).join('; ');

  expect((await post(server, '/api/auth/refresh', {}, { cookie })).status).toBe(status);
});
