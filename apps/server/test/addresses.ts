import { randomUUID } from 'node:crypto';

/** An address that no other test uses. Its owner's account is named after the part before the @. */
export const anEmail = (name = 'mara') => `${name}@${randomUUID().slice(0, 8)}.example`;

export async function latestCode(server, email: string) {
  const mails = await server.mailsTo(email);
  return mails.findLast((mail) => mail.subject.includes('sign-in code')).subject.slice(0, 6);
}
