import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { administer, urlOfDatabase } from '../dev/databases.ts';
import { startTestInbox } from './test-inbox.ts';

/** An empty database, an inbox and a folder for files, with the settings that lead a server to them. */
export async function prepareSurroundings(overrides = {}) {
  const name = `focus_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  await administer(`alter database ${name} set synchronous_commit = off`);
  const inbox = await startTestInbox();
  const filesDir = await mkdtemp(path.join(tmpdir(), 'focus-files-'));

  return {
    inbox,
    settings: {
      DATABASE_URL: urlOfDatabase(name),
      TOKEN_SECRET: randomUUID(),
      PUBLIC_URL: 'http://localhost',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'hello@focus.example',
      FILES_DIR: filesDir,
      LOG_LEVEL: 'error',
      PORT: '0',
      // Hundreds of people sign in from one address, on a clock that stands still.
      HOURLY_CODES_PER_ADDRESS: '100000',
      DAILY_GUESSES_PER_ADDRESS: '100000',
      HOURLY_SIGN_IN_REQUESTS_PER_SOURCE: '100000',
      DAILY_MAILS_PER_SOURCE: '100000',
      ...overrides,
    },
    database: {
      async refuseConnections() {
        await administer(`alter database ${name} allow_connections false`);
        await administer(
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
        );
      },
      acceptConnections: () => administer(`alter database ${name} allow_connections true`),
    },
    async remove() {
      await inbox.close();
      await administer(`drop database ${name} with (force)`);
      await rm(filesDir, { recursive: true });
    },
  };
}
