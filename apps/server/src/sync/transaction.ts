import { SCOPE_KINDS, splitScope, type Instant, type Scope, type Versions } from '@focus/domain';
import { sql } from 'kysely';
import pg from 'pg';

import type { Db } from '../db/connect.ts';
import type { JobRequest } from '../jobs/job-queue.ts';
import type { Services } from '../services.ts';
import type { ServerEvent } from './event-bus.ts';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

/** The only way to write synced rows. See `rows.ts` for the writes themselves. */
export interface SyncTransaction {
  db: Db;
  now: Instant;
  /** The version that this transaction gives to each scope that it has locked. */
  versions: Versions;
  /** Holds scopes until the commit. Lock a scope before reading what a write depends on. */
  lock: (scopes: Scope[]) => Promise<void>;
  /** Tells every process, once the transaction has committed. */
  publish: (event: ServerEvent) => void;
  enqueue: <Data extends object>(request: JobRequest<Data>) => Promise<void>;
}

/**
 * Runs `work` with the scopes locked, then tells the sockets. A scope that is locked later, out
 * of order, can deadlock. `work` then runs again, so it must do no harm outside the database.
 * It must also query through `tx.db` alone: waiting for a second connection can drain the pool.
 */
export async function transact<Result>(
  services: Services,
  scopes: Scope[],
  work: (tx: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await transactOnce(services, scopes, work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!isDeadlock || tries === MAX_TRIES) throw error;
    }
  }
}

async function transactOnce<Result>(
  services: Services,
  scopes: Scope[],
  work: (tx: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const versions: Versions = {};
  const events: ServerEvent[] = [];
  const jobsToWake = new Set<string>();

  const result = await services.db.transaction().execute(async (db) => {
    const lock = async (wanted: Scope[]) => {
      const unlocked = wanted.filter((scope) => !(scope in versions));
      if (unlocked.length > 0) Object.assign(versions, await takeNextVersions(db, unlocked));
    };
    await lock(scopes);

    return work({
      db,
      now: services.now(),
      versions,
      lock,
      publish: (event) => events.push(event),
      enqueue(request) {
        if (!request.delayMs) jobsToWake.add(request.job.name);
        return services.jobs.enqueue(db, request);
      },
    });
  });

  const hasLocked = Object.keys(versions).length > 0;
  services.events.publish(hasLocked ? [{ type: 'committed', versions }, ...events] : events);
  for (const jobName of jobsToWake) services.jobs.wake(jobName);
  return result;
}

/** Updating a scope's row locks it, so its versions commit in order and a cursor skips none. */
async function takeNextVersions(db: Db, scopes: Scope[]): Promise<Versions> {
  const { rows } = await sql<{ id: Scope; version: number }>`
    insert into scopes select unnest(${inLockOrder(scopes)}::text[]), 1
    on conflict (id) do update set version = scopes.version + 1
    returning id, version
  `.execute(db);

  return Object.fromEntries(rows.map(({ id, version }) => [id, version]));
}

function inLockOrder(scopes: Scope[]): Scope[] {
  const rank = (scope: Scope) => SCOPE_KINDS.findIndex((kind) => kind === splitScope(scope).kind);
  return [...new Set(scopes)].sort().sort((a, b) => rank(a) - rank(b));
}
