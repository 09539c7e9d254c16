import { randomBytes } from 'node:crypto';

import { addMs, MINUTE_MS } from '@focus/domain';

import type { Services } from '../services.ts';

const LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the person who is adding a passkey, or null for a sign-in. */
export async function issueChallenge({ db, now }: Services, userId: string | null) {
  const challenge = randomBytes(32).toString('base64url');
  await db
    .insertInto('passkey_challenges')
    .values({ challenge, userId, expiresAt: addMs(now(), LIFETIME_MS) })
    .execute();
  return { challenge, timeout: LIFETIME_MS };
}

/** True once for each challenge, so that a recorded answer cannot be played again. */
export async function spendChallenge(
  { db, now }: Services,
  userId: string | null,
  challenge: string,
): Promise<boolean> {
  const spent = await db
    .deleteFrom('passkey_challenges')
    .where('challenge', '=', challenge)
    .where('expiresAt', '>', now())
    .returning('userId')
    .executeTakeFirst();
  return spent?.userId === userId;
}
