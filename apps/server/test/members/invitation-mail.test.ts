import { expect, test } from 'vitest';

import { mailInvitation } from '../../src/members/mail-invitation.ts';
import { anEmail } from '../addresses.ts';
import { anApiBoard, anApiPerson } from '../api-person.ts';
import { retryJob } from '../invoices/mail-faults.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' } });

async function anInvitationAnsweredWith(responseCode: number, answer: string) {
  const mara = await anApiPerson(server);
  const { board } = await anApiBoard(mara);
  const email = anEmail('theo');
  const invite = () =>
    mara.call('/api/invitations/send', { teamId: board.id, role: 'member', email });
  const invitation = async () => (await mara.rows('board_invitations'))[0];

  server.inbox.refuseMail(responseCode, answer);
  await invite();
  const { id } = await invitation();

  return {
    email,
    invite,
    failure: async () => (await invitation()).mailFailure,
    retry: (options?) => retryJob(server, { job: mailInvitation, data: { id }, ...options }),
  };
}

test('an email that is refused for good shows why on its invitation', async () => {
  const { failure } = await anInvitationAnsweredWith(550, 'No such user');

  await expect.poll(failure).toBe('The mail server answered: 550 No such user');
});

test('an email that is put off goes out on a later try', async () => {
  const { email, failure, retry } = await anInvitationAnsweredWith(451, 'Busy');

  await retry({ beforehand: server.inbox.acceptMail });

  await expect.poll(() => server.mailsTo(email)).toHaveLength(1);
  expect(await failure()).toBeNull();
});

test('an email that is put off to the last try has failed', async () => {
  const { failure, retry } = await anInvitationAnsweredWith(451, 'Busy');

  await retry({ isLast: true });

  await expect.poll(failure).toBe('The mail server answered: 451 Busy');
});

test('inviting again clears the failure', async () => {
  const { invite, failure } = await anInvitationAnsweredWith(550, 'No such user');
  await expect.poll(failure).not.toBeNull();
  server.inbox.acceptMail();

  await invite();

  expect(await failure()).toBeNull();
});
