import { z } from 'zod';

const MAX_ANSWER_LENGTH = 300;

/** The errors that nodemailer throws when the mail server has answered. */
const SmtpRefusal = z.object({ responseCode: z.number(), response: z.string() });

/** In SMTP, a code from 500 up is a no that trying again will not change. */
export function explainMailFailure(error: unknown): { reason: string; isFinal: boolean } {
  const { data: refusal } = SmtpRefusal.safeParse(error);
  if (!refusal) return { reason: 'It could not be handed to the mail server.', isFinal: false };

  return {
    reason: `The mail server answered: ${refusal.response.slice(0, MAX_ANSWER_LENGTH)}`,
    isFinal: refusal.responseCode >= 500,
  };
}
