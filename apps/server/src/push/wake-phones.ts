import { MINUTE_MS, type Change } from '@focus/domain';

import type { Caller } from '../accounts/authenticate.ts';
import type { Db } from '../db/connect.ts';
import type { Job } from '../jobs/job-queue.ts';
import type { Services } from '../services.ts';
import type { WriteContext } from '../sync/policy.ts';
import type { PushFailure, PushTicket } from './push-sender.ts';

/** As long as the push service asks senders to wait. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** A phone in the background has no socket, and would go on showing a timer that has stopped. */
export async function wakePhonesForTimer(context: WriteContext, { writes }: Change): Promise<void> {
  if (!writes.some(({ table }) => table === 'runs' || table === 'run_actions')) return;

  const author = { userId: context.userId, deviceId: context.deviceId };
  const phones = await otherPhonesOf(context.db, author);
  if (phones.length > 0) await context.enqueue({ job: wakePhones, data: author });
}

export const wakePhones: Job<Caller> = {
  name: 'wake-phones',
  async run(services, author) {
    const phones = await otherPhonesOf(services.db, author);
    const { tickets, failures } = await services.pushSender.send(
      phones.map((phone) => ({ ...phone, data: { type: 'sync' } })),
    );

    await handleFailures(services, failures);
    if (tickets.length === 0) return;
    await services.jobs.enqueue(services.db, {
      job: readPushReceipts,
      // Deleting an account removes the jobs that name it, and these hold its tokens.
      data: { userId: author.userId, tickets },
      delayMs: RECEIPT_DELAY_MS,
    });
  },
};

export const readPushReceipts: Job<{ userId: string; tickets: PushTicket[] }> = {
  name: 'read-push-receipts',
  async run(services, { tickets }) {
    await handleFailures(services, await services.pushSender.readReceipts(tickets));
  },
};

function otherPhonesOf(db: Db, { userId, deviceId }: Caller) {
  return db
    .selectFrom('device_tokens')
    .innerJoin('devices', 'devices.id', 'device_tokens.deviceId')
    .select(['token', 'platform'])
    .where('devices.userId', '=', userId)
    .where('devices.id', '!=', deviceId)
    .execute();
}

/** A push that failed is not sent again, since sync brings the same change. */
async function handleFailures({ db, logger }: Services, failures: PushFailure[]): Promise<void> {
  for (const { token, reason, isTokenDead } of failures) {
    if (isTokenDead) await db.deleteFrom('device_tokens').where('token', '=', token).execute();
    else logger.warn({ reason }, 'A push was not delivered');
  }
}
