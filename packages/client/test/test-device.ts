import { randomUUID } from 'node:crypto';

import { openNodeSqlite } from '@focus/server/dev/node-sqlite';
import { latestCode } from '@focus/server/test/addresses';

import { requestSignInCode, signInWithCode } from '../src/index.ts';
import { createTestNetwork } from './test-network.ts';

/** What a phone hands to `openDevice`, for a device in this process. */
export function createTestAdapters(server, overrides = {}) {
  const network = createTestNetwork();
  const reportedErrors: unknown[] = [];
  let refreshToken: string | undefined;

  return {
    network,
    reportedErrors,

    database: openNodeSqlite(),
    clock: server.clock,
    newId: () => randomUUID(),
    apiUrl: server.url,
    fetch: network.fetch,
    openSocket: network.openSocket,
    tokenStore: {
      refreshTokenIn: 'body',
      read: async () => refreshToken,
      write: async (token: string) => void (refreshToken = token),
      clear: async () => void (refreshToken = undefined),
    },
    describeDevice: () => ({ name: 'Test phone', timeZone: 'Europe/Berlin' }),
    reportError: (error) => void reportedErrors.push(error),
    ...overrides,
  };
}

export async function signInAs(device, server, email: string) {
  await requestSignInCode(device, email);
  await signInWithCode(device, { email, code: await latestCode(server, email) });
  await device.sync.now();
}

export const accountOf = (device) => device.state.getState().account;

export const rowsOf = (device, table) => device.store.db.selectFrom(table).selectAll().execute();

/** Lets every device send what it has, and then hear what the others sent. */
export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync.now();
}

export async function goOffline(device) {
  await device.sync.now();
  device.adapters.network.goOffline();
}

export async function goOnline(device) {
  device.adapters.network.goOnline();
  await device.sync.now();
}
