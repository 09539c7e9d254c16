import { buildApp } from './app.ts';
import { ConfigError, readConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';

try {
  const config = readConfig(process.env);
  const { app } = await buildApp(createDependencies(config));

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
