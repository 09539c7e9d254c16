import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildApp } from '../src/app.ts';
import { readConfig } from '../src/config.ts';
import { connect } from '../src/db/connect.ts';
import { createDependencies } from '../src/dependencies.ts';
import { databaseFaults } from './database-faults.ts';
import { freePort } from './free-port.ts';
import { prepareSurroundings } from './surroundings.ts';

const AFTER_RESTORE = path.join(import.meta.dirname, '../src/after-restore.ts');

/** Like `startMainProcess`, but far quicker to start, and it cannot be killed. */
export async function startInThisProcess(settings, clock = Date) {
  const config = readConfig(settings);
  const { app } = await buildApp({ ...createDependencies(config), clock });
  return {
    url: await app.listen({ host: config.HOST, port: config.PORT }),
    stop: () => app.close(),
  };
}

/** A server on the real time, which comes back at the same address after it is stopped. */
export async function startStoppableServer(launch = startInThisProcess) {
  const { inbox, remove, settings } = await prepareSurroundings({
    PORT: String(await freePort()),
    LOG_LEVEL: 'silent',
  });
  const database = databaseFaults(settings.DATABASE_URL);
  const { db, pool } = connect(createDependencies(readConfig(settings)));
  let running = await launch(settings);

  const start = async () => void (running = await launch(settings));

  async function whileStopped(work) {
    await running.stop();
    await work();
    await start();
  }

  return {
    url: running.url,
    clock: Date,
    mailsTo: inbox.mailsTo,
    settings,
    database,
    /** The test's own way into the database. */
    db,
    start,
    kill: () => running.stop('SIGKILL'),

    backUp: () => whileStopped(database.backUp),
    restore: () =>
      whileStopped(async () => {
        await database.restore();
        await promisify(execFile)(process.execPath, [AFTER_RESTORE], {
          env: { ...process.env, ...settings },
        });
      }),

    /** Holds up any transaction at its first write to the table. Reading goes on. */
    async blockWritesTo(table: string) {
      const holder = await pool.connect();
      await holder.query(`begin; lock table ${table} in exclusive mode`);
      const waiters = `select from pg_locks
        where relation = '${table}'::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))`;

      return {
        hasCaughtOne: async () => (await holder.query(waiters)).rowCount > 0,
        cutOtherConnections: () => database.cutConnections({ sparedPid: holder.processID }),
        release: () => holder.release(true),
      };
    },

    async close() {
      await running.stop();
      await pool.end();
      await database.dropBackup();
      await remove();
    },
  };
}
