import { randomUUID } from 'node:crypto';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseRow } from '@focus/domain';
import { openNodeSqlite } from '@focus/server/dev/node-sqlite';
import { loadDump } from '@focus/server/test/load-dump';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { refusedChanges } from '../../src/index.ts';
import { expectAgreement, rowsOnDevice, rowsOnServer } from '../agreement.ts';
import { accountOf, createTestAdapters, goOnline } from '../test-device.ts';
import { createWorld } from '../world.ts';
import { storedOnDevice, storedOnServer } from './stored-rows.ts';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

/** A migration may add tables and columns. Every value that was stored must still be there. */
function expectNothingLost(before, after) {
  for (const [table, rows] of Object.entries(before)) {
    expect(rows, `The fixture's ${table}`).not.toEqual([]);
    for (const row of rows) expect(after[table]).toContainEqual(expect.objectContaining(row));
  }
}

function expectValidRecords(rowsByTable) {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) expect(parseRow(table, row)).toEqual(row);
  }
}

describe.for(await readdir(FIXTURES))('format %s', async (name) => {
  const fileOf = (file: string) => path.join(FIXTURES, name, file);
  const { TOKEN_SECRET, refreshToken } = JSON.parse(await readFile(fileOf('keys.json'), 'utf8'));

  const loaded = await loadDump(fileOf('server.sql'), { TOKEN_SECRET });
  const { db } = loaded;
  const serverBefore = await storedOnServer(db);
  const world = createWorld(await loaded.startServer());
  const serverAfter = await storedOnServer(db);

  afterEach(world.closeDevices);
  afterAll(loaded.close);

  /** The app starts on a copy of the stored file, with no network. */
  async function openStoredDevice() {
    const file = path.join(loaded.settings.FILES_DIR, randomUUID());
    await copyFile(fileOf('device.sqlite'), file);

    const adapters = createTestAdapters(world.server, { database: openNodeSqlite(file) });
    await adapters.tokenStore.write(refreshToken);
    adapters.network.goOffline();
    return { before: await storedOnDevice(adapters.database), device: await world.open(adapters) };
  }

  test('the server’s database opens whole', async () => {
    const userIds = serverBefore.users.map(({ id }) => id);

    expectNothingLost(serverBefore, serverAfter);
    expectValidRecords(await rowsOnServer(db, userIds));
  });

  test('the device’s database opens whole', async () => {
    const { before, device } = await openStoredDevice();

    expectNothingLost(before, await storedOnDevice(device.adapters.database));
    expectValidRecords(await rowsOnDevice(device));
  });

  test('the device is still signed in, and its unsent changes go up', async () => {
    const { device } = await openStoredDevice();

    await goOnline(device);

    const rows = await rowsOnServer(db, [accountOf(device).userId]);
    const lengths = rows.sessions.map(({ durationSec }) => durationSec).sort((a, b) => a - b);
    expect(lengths).toEqual([120, 1800, 3600, 9000]);
    expect(rows).toMatchObject({
      cards: [{ title: 'Payment page – größer 💳', tags: ['design'] }],
      subtasks: [{ title: 'Sketch' }],
      drafts: [
        {
          manualLines: [{ description: 'Stock photos' }],
          rewordedTasks: [{ description: 'Checkout design' }],
        },
      ],
    });
    expect(await device.read(refusedChanges())).toMatchObject([{ label: 'Delete card forever' }]);
    await expectAgreement(db, [device]);
  });
});
