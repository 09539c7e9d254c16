import { randomInt } from 'node:crypto';

import { addMs, CODE_LENGTH, CODE_LIFETIME_MS, MINUTE_MS } from '@focus/domain';

import { invalid, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { keyedHash, limitCodesFor, limitGuessesFor } from './sign-in-limits.ts';

const MAX_ATTEMPTS = 5;

interface MailedCode {
  email: string;
  code: string;
}

const hashCode = (services: Services, { email, code }: MailedCode) =>
  keyedHash(services, `${email} ${code}`);

const codeIsGone = () => invalid('That code no longer works. Ask for a new one.');

/** Mails a new code, which replaces any earlier one. It never looks whether the account exists. */
export async function sendCode(services: Services, email: string): Promise<void> {
  await limitCodesFor(services, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const stored = {
    codeHash: hashCode(services, { email, code }),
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

/** Throws unless the code is right. It stays usable until `spendCode`. */
export async function checkCode(services: Services, typed: MailedCode): Promise<void> {
  // Counting before comparing holds parallel guesses to the limits too.
  const counted = await services.db
    .updateTable('sign_in_codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('email', '=', typed.email)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', services.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!counted) throw codeIsGone();
  await limitGuessesFor(services, typed.email);

  if (counted.codeHash !== hashCode(services, typed)) {
    throw invalid('That code is not right. Check the email and try again.');
  }
}

/** Of two requests with the right code, only one gets past this. */
export async function spendCode(services: Services, typed: MailedCode): Promise<void> {
  await services.db
    .deleteFrom('sign_in_codes')
    .where('email', '=', typed.email)
    .where('codeHash', '=', hashCode(services, typed))
    .returning('email')
    .executeTakeFirstOrThrow(codeIsGone);
}
