import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { freePort } from './free-port.ts';

const MAIN = path.join(import.meta.dirname, '../src/main.ts');

/** The production entry point as a process, with a test server's `settings`. It resolves once healthy. */
export async function startMainProcess(settings, entry = MAIN) {
  const port = Number(settings.PORT) || (await freePort());
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, [entry], {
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
