/** Saves a server's and a device's database as the code stores them now, under the name given. */
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startTestServer } from '@focus/server/test/test-server';

import { createWorld } from '../world.ts';
import { fillEveryTable, FILLING_TAKES_MS } from './fill-every-table.ts';

const TOKEN_SECRET = 'a secret that only the fixtures are signed with';

/** Comments, commands of psql's own, and timeouts that older versions do not know. */
const UNPORTABLE_LINES = /^(?:--.*|\\(?:un)?restrict .*|SET \w+_timeout .*|)\n/gm;

/** The job queue's record of running processes names their machine. */
function dump(url: string) {
  const options = ['--inserts', '--no-owner', '--no-acl', '--exclude-table-data=pgboss.instance*'];
  const text = execFileSync('pg_dump', [...options, url], { encoding: 'utf8' });
  return text.replace(UNPORTABLE_LINES, '');
}

const [name] = process.argv.slice(2);
if (!name) throw new Error('Give the new fixtures a name, such as 2');
const folder = path.join(import.meta.dirname, 'fixtures', name);
await mkdir(folder);

const server = await startTestServer({ settings: { TOKEN_SECRET } });
const world = createWorld(server);
try {
  // The test opens them at the moment at which they were saved.
  server.clock.set(server.clock.now() - FILLING_TAKES_MS);
  const { database, tokenStore } = (await fillEveryTable(world)).adapters;
  const keys = { TOKEN_SECRET, refreshToken: await tokenStore.read() };

  await writeFile(path.join(folder, 'server.sql'), dump(server.settings.DATABASE_URL));
  await database.all('vacuum into ?', [path.join(folder, 'device.sqlite')]);
  await writeFile(path.join(folder, 'keys.json'), `${JSON.stringify(keys, null, 2)}\n`);
} finally {
  await world.closeDevices();
  await server.close();
}
