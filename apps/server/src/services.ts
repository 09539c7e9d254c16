import { toInstant, type Instant } from '@focus/domain';
import type pg from 'pg';

import { createTokens, type Tokens } from './accounts/tokens.ts';
import { connect, type Db } from './db/connect.ts';
import { migrate } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobQueue, type JobQueue } from './jobs/job-queue.ts';
import { openEventBus, type EventBus } from './sync/event-bus.ts';

/** What routes and jobs work with. */
export interface Services extends Dependencies {
  db: Db;
  pool: pg.Pool;
  events: EventBus;
  jobs: JobQueue;
  tokens: Tokens;
  now: () => Instant;
}

export async function openServices(dependencies: Dependencies): Promise<Services> {
  const { db, pool } = connect(dependencies);
  await migrate(db);

  return {
    ...dependencies,
    db,
    pool,
    events: await openEventBus(pool, dependencies),
    jobs: await startJobQueue(pool, dependencies),
    tokens: await createTokens(dependencies),
    now: () => toInstant(dependencies.clock.now()),
  };
}

export async function closeServices({ jobs, events, db }: Services): Promise<void> {
  await jobs.stop();
  await events.close();
  await db.destroy();
}
