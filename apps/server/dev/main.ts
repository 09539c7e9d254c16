import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { MailDev } from 'maildev';

import { buildApp } from '../src/app.ts';
import { readConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createDatabaseIfMissing, DatabaseUnreachable, databaseUrl } from './databases.ts';
import { createRecordingPushSender } from './recording-push-sender.ts';
import { createSampleAccountIfMissing, SAMPLE_EMAIL } from './sample/sample-account.ts';
import { readSigningKey } from './signing-key.ts';

const DATA_DIR = path.join(import.meta.dirname, '../../../.data');
const DEV_APP_DIR = path.join(import.meta.dirname, '../../mobile/dev');

const { PORT = '3000', APP_PORT = '8081', INBOX_PORT = '1080', SMTP_PORT = '1025' } = process.env;

try {
  await createDatabaseIfMissing();
} catch (error) {
  console.error(error instanceof DatabaseUnreachable ? error.message : error);
  process.exit(1);
}

const inbox = new MailDev({
  ip: '127.0.0.1',
  smtp: Number(SMTP_PORT),
  webIp: '127.0.0.1',
  web: Number(INBOX_PORT),
  silent: true,
});
await inbox.start();

const settings = {
  DATABASE_URL: databaseUrl,
  TOKEN_SECRET: readSigningKey(DATA_DIR),
  PUBLIC_URL: `http://localhost:${APP_PORT}`,
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}?ignoreTLS=true`,
  MAIL_FROM: 'hello@focus.example',
  FILES_DIR: path.join(DATA_DIR, 'files'),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  // Every interface, so that a phone on the same network can reach it.
  HOST: process.env.HOST ?? '0.0.0.0',
  PORT,
};

// Ctrl-C waits for the sample account, which would otherwise stay half made.
const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
await createSampleAccountIfMissing(settings, Intl.DateTimeFormat().resolvedOptions().timeZone);

const config = readConfig(settings);
const { app } = await buildApp({
  ...createDependencies(config),
  pushSender: createRecordingPushSender(),
});
await app.listen({ host: config.HOST, port: config.PORT });
if (interruption.signal.aborted) process.exit();

console.log(`
  App    ${config.PUBLIC_URL}
  Inbox  http://localhost:${INBOX_PORT}  (sign-in codes and invoices arrive here)
  API    http://localhost:${PORT}

  Sign in as ${SAMPLE_EMAIL} for a sample month, or with any new address to start empty.
`);

const expoCli = createRequire(path.join(DEV_APP_DIR, 'package.json')).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', '--dev-client', '--port', APP_PORT], {
  cwd: DEV_APP_DIR,
  env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: PORT },
  stdio: 'inherit',
});

// Expo takes over the terminal and sees Ctrl-C first, so everything else ends when it does.
interruption.signal.addEventListener('abort', () => expo.kill('SIGINT'));
await once(expo, 'exit');
await Promise.all([app.close(), inbox.stop()]);
process.exit(expo.exitCode ?? 0);
