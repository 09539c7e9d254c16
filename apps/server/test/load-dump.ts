import { readFile } from 'node:fs/promises';

import { readConfig } from '../src/config.ts';
import { connect } from '../src/db/connect.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startInThisProcess } from './stoppable-server.ts';
import { prepareSurroundings } from './surroundings.ts';
import { createTestClock } from './test-clock.ts';

/** A new database as the SQL file has it. No migration runs until the server is started. */
export async function loadDump(file: string, overrides = {}) {
  const { settings, remove } = await prepareSurroundings(overrides);
  const { db, pool } = connect(createDependencies(readConfig(settings)));
  // A dump changes its connection's search path.
  await pool.query(`${await readFile(file, 'utf8')}; reset all`);

  const clock = createTestClock();
  let running;

  return {
    db,
    settings,
    async startServer() {
      running = await startInThisProcess(settings, clock);
      return { url: running.url, clock };
    },
    async close() {
      await running?.stop();
      await pool.end();
      await remove();
    },
  };
}
