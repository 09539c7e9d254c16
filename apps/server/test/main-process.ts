import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import rootPackage from '../../../package.json' with { type: 'json' };
import { freePort } from './free-port.ts';

const ROOT = path.join(import.meta.dirname, '../../..');

/** Node's arguments in `npm start`, which needs `npm run build` first. A developer's .env stays out. */
export const AS_BUILT = rootPackage.scripts.start
  .split(' ')
  .slice(1)
  .filter((word) => !word.startsWith('--env-file'));

/** The production entry point as a process, with a test server's `settings`. It resolves once healthy. */
export async function startMainProcess(settings, nodeArguments = ['apps/server/src/main.ts']) {
  const port = Number(settings.PORT) || (await freePort());
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: { ...process.env, ...settings, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  const isHealthy = () =>
    fetch(`${url}/healthz`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if ((child.exitCode ?? child.signalCode) !== null) throw new Error('The server did not start');
    await setTimeout(50);
  }

  return {
    url,
    port,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
