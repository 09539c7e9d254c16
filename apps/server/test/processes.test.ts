import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, describe, expect, test } from 'vitest';

import { anEmail } from './addresses.ts';
import { anApiBoard, anApiPerson, post, updating } from './api-person.ts';
import { startMainProcess } from './main-process.ts';
import { prepareSurroundings } from './surroundings.ts';
import { aSocket } from './test-socket.ts';

const { settings, inbox, database, remove } = await prepareSurroundings({
  HOURLY_CODES_PER_ADDRESS: '2',
});

async function aProcess() {
  const started = await startMainProcess({ ...settings, PORT: '' });
  return { ...started, mailsTo: inbox.mailsTo, clock: Date };
}

const processes = await Promise.all([aProcess(), aProcess(), aProcess()]);
const [first, second, spare] = processes;

afterAll(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  await remove();
});

const healthOf = ({ url }) =>
  fetch(`${url}/healthz`).then(
    ({ status }) => status,
    () => 'unreachable',
  );

describe('several processes on one database', () => {
  test('they start together on an unmigrated one', async () => {
    expect(await Promise.all(processes.map(healthOf))).toEqual([200, 200, 200]);
  });

  test('a change made through one reaches a socket on another', async () => {
    const person = await anApiPerson(first);
    const { card } = await anApiBoard(person);
    const socket = await aSocket(second, person);

    await person.push([updating('cards', card, { title: 'Renamed' })]);

    await expect.poll(() => socket.messages.join()).toMatch(/"title" ?: ?"Renamed"/);
  });

  test('signing out through one closes the socket on another', async () => {
    const person = await anApiPerson(first);
    const socket = await aSocket(second, person);

    await person.call('/api/auth/sign-out');

    expect(await socket.closeCode).toBe(4401);
  }, 20_000);

  test('they share one count of sign-in codes', async () => {
    const email = anEmail();

    for (const server of processes) await post(server, '/api/auth/code', { email });

    expect(inbox.mailsTo(email)).toHaveLength(2);
  });
});

describe('the production entry point', () => {
  test('without its settings it names them and exits with 1', async () => {
    const main = path.join(import.meta.dirname, '../src/main.ts');

    await expect(promisify(execFile)(process.execPath, [main], { env: {} })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('TOKEN_SECRET: is not set'),
    });
  });

  test('on SIGTERM it finishes a request under way and exits with 0, whatever else is connected', async () => {
    await aSocket(spare, await anApiPerson(spare));
    await once(connect(spare.port, '127.0.0.1'), 'connect');
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const underWay = request(`${spare.url}/api/auth/code`, { method: 'POST', headers });
    await once(underWay, 'continue');

    const exitCode = spare.stop('SIGTERM');
    await expect.poll(() => healthOf(spare)).not.toBe(200);
    const [response] = await once(underWay.end(JSON.stringify({ email: anEmail() })), 'response');

    expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  });

  test('/healthz fails for as long as the database is away', async () => {
    await database.refuseConnections();
    await expect.poll(() => healthOf(first)).toBe(503);

    await database.acceptConnections();

    await expect.poll(() => healthOf(first)).toBe(200);
  });
});
