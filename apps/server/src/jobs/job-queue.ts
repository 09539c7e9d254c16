import { SECOND_MS, stripError } from '@focus/domain';
import type pg from 'pg';
import { fromKysely, PgBoss } from 'pg-boss';

import type { Db } from '../db/connect.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Services } from '../services.ts';

/** Work for later. It may run more than once, so a repeat must do no harm. */
export interface Job<Data extends object = object> {
  name: string;
  /** Also runs, with no data, on this schedule in UTC. */
  cron?: string;
  /** The delay doubles with each try. */
  retry?: { limit: number; firstDelaySec: number };
  run: (services: Services, data: Data, attempt: { isLast: boolean }) => Promise<void>;
}

export interface JobRequest<Data extends object> {
  job: Job<Data>;
  data: Data;
  delayMs?: number;
}

export interface JobQueue {
  work<Data extends object>(job: Job<Data>, services: Services): Promise<void>;
  /** Given a transaction, the job exists only if that commits. */
  enqueue<Data extends object>(db: Db, request: JobRequest<Data>): Promise<void>;
  /** Has this process look for the job now, not at its next poll. */
  wake(jobName: string): void;
  stop(): Promise<void>;
}

const DEFAULT_RETRY = { limit: 3, firstDelaySec: 10 };

export async function startJobQueue(
  pool: pg.Pool,
  { logger, reportError }: Dependencies,
): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (error) => logger.warn({ err: error }, 'The job queue will try again'));
  await boss.start();

  const workerIds = new Map<string, string>();

  function wake(jobName: string) {
    const workerId = workerIds.get(jobName);
    if (workerId) boss.notifyWorker(workerId);
  }

  return {
    async work<Data extends object>(job: Job<Data>, services: Services) {
      await boss.createQueue(job.name);
      if (job.cron) await boss.schedule(job.name, job.cron, {});

      const workerId = await boss.work<Data>(job.name, async (queued) => {
        try {
          for (const { data, retryCount } of queued) {
            const isLast = retryCount >= (job.retry ?? DEFAULT_RETRY).limit;
            await job.run(services, data, { isLast });
          }
        } catch (error) {
          reportError(error);
          // pg-boss stores what is thrown, and an error's message can quote users' text.
          throw stripError(error);
        }
        // More may be waiting, and they need not wait for the next poll.
        wake(job.name);
      });
      workerIds.set(job.name, workerId);
    },

    async enqueue(db, { job, data, delayMs = 0 }) {
      const retry = job.retry ?? DEFAULT_RETRY;
      await boss.send(job.name, data, {
        db: fromKysely(db),
        startAfter: Math.max(0, Math.ceil(delayMs / SECOND_MS)),
        retryLimit: retry.limit,
        retryDelay: retry.firstDelaySec,
        retryBackoff: true,
      });
    },

    wake,
    stop: () => boss.stop(),
  };
}
