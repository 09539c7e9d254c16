import { createHmac, randomInt } from 'node:crypto';

import { addMs, CODE_LENGTH, CODE_LIFETIME_MS, MINUTE_MS } from '@focus/domain';

import { invalid, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const MAX_ATTEMPTS = 5;

/** Mails a new code, which replaces any earlier one for the address. */
export async function sendCode(services: Services, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const stored = {
    codeHash: hashCode(services, email, code),
    expiresAt: addMs(services.now(), CODE_LIFETIME_MS),
    attempts: 0,
  };

  await services.db
    .insertInto('sign_in_codes')
    .values({ email, ...stored })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(stored))
    .execute();

  try {
    await services.mailer.send({
      to: email,
      subject: `${code} is your sign-in code`,
      text: [
        `Your code for Focus Timer Invoicing is ${code}.`,
        `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (error) {
    services.reportError(error);
    throw new Refusal(503, 'The code could not be mailed. Try again in a moment.');
  }
}

/** Uses the code up, or throws. */
export async function redeemCode(services: Services, email: string, code: string): Promise<void> {
  // Counting before comparing holds parallel guesses to the limit too.
  const counted = await services.db
    .updateTable('sign_in_codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('email', '=', email)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', services.now())
    .returning('email')
    .executeTakeFirst();
  if (!counted) throw invalid('That code no longer works. Ask for a new one.');

  const redeemed = await services.db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(services, email, code))
    .returning('email')
    .executeTakeFirst();
  if (!redeemed) throw invalid('That code is not right. Check the email and try again.');
}

/** Keyed, since a plain hash of six digits is undone by trying them all. */
function hashCode({ config }: Services, email: string, code: string): string {
  return createHmac('sha256', config.TOKEN_SECRET).update(`${email} ${code}`).digest('hex');
}
