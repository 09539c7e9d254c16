import type { Clock } from '@focus/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config.ts';
import { createDirectoryStore, type FileStore } from './files/file-store.ts';
import { createErrorReporter } from './http/error-reporter.ts';
import { createLogger } from './http/logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createExpoPushSender } from './push/expo-push-sender.ts';
import type { PushSender } from './push/push-sender.ts';

/** What an entry point hands to `buildApp`. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  files: FileStore;
  pushSender: PushSender;
  /** For faults that nobody expected. */
  reportError: (error: unknown) => void;
}

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config);

  return {
    config,
    clock: Date,
    logger,
    mailer: createSmtpMailer(config),
    files: createDirectoryStore(config.FILES_DIR),
    pushSender: createExpoPushSender(config),
    reportError: createErrorReporter(config, logger),
  };
}
