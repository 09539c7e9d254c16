import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { administer, urlOfDatabase } from '../dev/databases.ts';
import { createRecordingPushSender } from '../dev/recording-push-sender.ts';
import { buildApp } from '../src/app.ts';
import { readConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { features } from '../src/features.ts';
import { addMember } from '../src/members/add-member.ts';
import { transact } from '../src/sync/transaction.ts';
import { createTestClock } from './test-clock.ts';
import { startTestInbox } from './test-inbox.ts';

/** The real app on a new database, with a clock that tests move and an inbox that they read. */
export async function startTestServer({ clock = createTestClock(), settings = {} } = {}) {
  const database = `focus_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${database}`);
  await administer(`alter database ${database} set synchronous_commit = off`);
  const inbox = await startTestInbox();

  const allSettings = {
    DATABASE_URL: urlOfDatabase(database),
    TOKEN_SECRET: randomUUID(),
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@focus.example',
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'focus-files-')),
    LOG_LEVEL: 'error',
    PORT: '0',
    // Hundreds of people sign in from one address, on a clock that stands still.
    HOURLY_CODES_PER_ADDRESS: '100000',
    DAILY_GUESSES_PER_ADDRESS: '100000',
    HOURLY_SIGN_IN_REQUESTS_PER_SOURCE: '100000',
    ...settings,
  };
  const config = readConfig(allSettings);
  const pushSender = createRecordingPushSender();
  const dependencies = { ...createDependencies(config), clock, pushSender };
  const { app, services } = await buildApp(dependencies);
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  async function runScheduledJobs() {
    for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
      if (job.cron) await job.run(services, {}, { isLast: true });
    }
  }

  return {
    url,
    settings: allSettings,
    app,
    dependencies,
    services,
    clock,
    inbox,
    pushSender,
    mailsTo: inbox.mailsTo,
    runScheduledJobs,

    /** Moves the clock, and runs the jobs that would have run meanwhile. */
    async advance(durationMs: number) {
      clock.set(clock.now() + durationMs);
      await runScheduledJobs();
    },

    /** Seats someone on a board without the invitation, for tests that are about something else. */
    addMember: ({ boardId, userId, role = 'member' }) =>
      transact(services, [], (tx) => addMember(tx, { boardId, userId, role })),

    async close() {
      await app.close();
      await inbox.close();
      await administer(`drop database ${database} with (force)`);
      await rm(config.FILES_DIR, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
