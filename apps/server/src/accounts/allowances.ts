import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, msBetween, type Instant } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';

/** What one person may send to other people in a day, so that the server is no spam relay. */
const MAILS_PER_DAY = { invitation: 100, invoice: 300 };

type MailKind = keyof typeof MAILS_PER_DAY;

export interface Allowance {
  kind: string;
  /** Whose allowance it is: a user's id, or the keyed hash of an address. */
  holder: string;
  limit: number;
  /** Counted from the first use. */
  periodMs: number;
  /** The first sentence of the refusal. */
  message: string;
}

export interface MailSender {
  userId: string;
  /** Accounts cost nothing, so all those that send from one network also share an allowance. */
  source: Allowance;
}

/** Call this in the transaction that queues the mail: if that fails, nothing is used up. */
export async function takeMailAllowance(
  tx: { db: Db; now: Instant },
  { userId, source, kind, count }: MailSender & { kind: MailKind; count: number },
): Promise<void> {
  const limit = MAILS_PER_DAY[kind];
  const message = `You can send ${limit} ${kind} emails a day.`;

  await takeAllowance(tx, { kind, holder: userId, limit, periodMs: DAY_MS, message }, count);
  await takeAllowance(tx, source, count);
}

/** Counts in one statement, so the limit holds across processes and parallel requests. */
export async function takeAllowance(
  { db, now }: { db: Db; now: Instant },
  { kind, holder, limit, periodMs, message }: Allowance,
  count = 1,
): Promise<void> {
  const isOver = sql`allowances."resetsAt" <= ${now}`;
  const { used, resetsAt } = await db
    .insertInto('allowances')
    .values({ kind, holder, used: count, resetsAt: addMs(now, periodMs) })
    .onConflict((conflict) =>
      conflict.columns(['holder', 'kind']).doUpdateSet({
        used: sql`excluded.used + case when ${isOver} then 0 else allowances.used end`,
        resetsAt: sql`case when ${isOver} then excluded."resetsAt" else allowances."resetsAt" end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (used > limit) {
    throw new Refusal(429, `${message} Try again in ${describeWait(msBetween(now, resetsAt))}.`);
  }
}

function describeWait(waitMs: number): string {
  if (waitMs > HOUR_MS) return `${Math.ceil(waitMs / HOUR_MS)} hours`;
  return waitMs > MINUTE_MS ? `${Math.ceil(waitMs / MINUTE_MS)} minutes` : 'a minute';
}
