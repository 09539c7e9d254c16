import { SECOND_MS } from '@focus/domain';

import { buildApp } from './app.ts';
import { ConfigError, readConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';

const SHUTDOWN_LIMIT_MS = 40 * SECOND_MS;

async function serve() {
  const config = readConfig(process.env);
  const dependencies = createDependencies(config);
  const { app } = await buildApp(dependencies);

  /** Requests, jobs and error reports that are under way finish first. */
  function shutDown() {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
    void app.close();
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, shutDown);
  process.on('uncaughtException', (error) => {
    dependencies.reportError(error);
    process.exitCode = 1;
    shutDown();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await serve();
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else console.error('The server could not start.', error);
  process.exit(1);
}
