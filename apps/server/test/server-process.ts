import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts `main.ts`, and resolves to its addresses. */
export async function startServerProcess({ flags = [], settings = {} } = {}) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'main.ts'), ...flags], {
    env: { ...process.env, TEST_SETTINGS: JSON.stringify(settings) },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);

  const [firstLine] = await Promise.race([once(lines, 'line'), exit]);
  if (typeof firstLine !== 'string') throw new Error('The test server did not start');
  lines.on('line', console.error);

  return {
    ...JSON.parse(firstLine),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
