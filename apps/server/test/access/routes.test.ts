import { subscribe } from 'node:diagnostics_channel';

import { expect, test } from 'vitest';

import { aSocket } from '../test-socket.ts';
import { businessForFile } from './business-for-file.ts';
import { readChart, subjectOf } from './chart.ts';
import { AIMED_ROUTES, OWN_ROUTES } from './permissions.ts';

// Fastify announces each new app here, before it has any route.
const servedRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    // It answers HEAD with the handler for GET.
    for (const one of [method].flat()) servedRoutes.add(`${one.replace('HEAD', 'GET')} ${url}`);
  });
});

const { server, send, restore, undo, whoCan } = await businessForFile();

/** The routes whose request is more than a path and a fixed body. */
const OTHER_ATTEMPTS = {
  // The web client may not have been built.
  'GET /*': async (person) => [200, 404].includes((await person.request('GET', '/')).status),
  'OPTIONS *': async () => {
    const headers = { origin: 'http://localhost', 'access-control-request-method': 'POST' };
    return (await fetch(`${server.url}/api/sync/pull`, { method: 'OPTIONS', headers })).ok;
  },
  'GET /api/sync/live': async (person) => (await aSocket(server, person)).messages.length > 0,
  'POST /api/auth/refresh': async ({ refreshToken, call }) =>
    (await call('/api/auth/refresh', { refreshToken })).status === 200,
};

test('the charts list every route', () => {
  const lines = [...readChart(OWN_ROUTES), ...readChart(AIMED_ROUTES)];

  expect(new Set(lines.map(([name]) => subjectOf(name)))).toEqual(servedRoutes);
});

test.each(readChart(OWN_ROUTES))('%s answers %s', async (route, cell) => {
  const attempt = OTHER_ATTEMPTS[route] ?? (async (person) => (await send(person, route)) === 200);

  expect(await whoCan((person) => attempt(person).finally(undo))).toBe(cell);
});

/** Some commands succeed when they find nothing to do, so one counts only if it changed a row. */
test.each(readChart(AIMED_ROUTES))('%s works for %s', async (route, cell) => {
  const works = async (person) => {
    const status = await send(person, route);
    const hasWritten = await undo();
    // A refused passkey has spent the challenge that the next person needs.
    if (status === 400) await restore();

    expect(status).toBeLessThan(hasWritten ? 300 : 500);
    return route.startsWith('GET') ? status === 200 : hasWritten;
  };

  expect(await whoCan(works)).toBe(cell);
});
