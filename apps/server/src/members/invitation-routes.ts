import { randomUUID } from 'node:crypto';

import { InvitationAnswer, InvitationKey, InvitationRequest, userScope } from '@focus/domain';

import { takeMailAllowance, type MailSender } from '../accounts/allowances.ts';
import { authenticate } from '../accounts/authenticate.ts';
import { mailAllowanceOfSource } from '../accounts/sign-in-limits.ts';
import type { App } from '../http/create-http-app.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { findRow, insertRows } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';
import { deliverInvitation, lockInvitationsTo } from './deliver-invitations.ts';
import { mailInvitation } from './mail-invitation.ts';
import { teamOf } from './teams.ts';
import { closeInvitations } from './withdraw-invitations.ts';

export function invitationRoutes(app: App, services: Services): void {
  app.post('/api/invitations/send', { schema: { body: InvitationRequest } }, async (request) => {
    const { userId } = await authenticate(services, request);
    const sender = { userId, source: mailAllowanceOfSource(services, request) };
    await transact(services, [], (tx) => send(tx, sender, request.body));
    return {};
  });

  app.post('/api/invitations/answer', { schema: { body: InvitationAnswer } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await transact(services, [userScope(userId)], (tx) => answer(tx, userId, request.body));
    return {};
  });

  app.post('/api/invitations/withdraw', { schema: { body: InvitationKey } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await transact(services, [], (tx) => withdraw(tx, userId, request.body));
    return {};
  });
}

async function send(
  tx: SyncTransaction,
  { userId, source }: MailSender,
  request: InvitationRequest,
) {
  const { teamId, role, email } = request;
  const team = teamOf(request);

  await lockInvitationsTo(tx, email);
  const invitee = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  await tx.lock(invitee ? [userScope(invitee.id), team.scope] : [team.scope]);

  await team.requireInviter({ db: tx.db, userId });
  const { emails } = await team.describe(tx.db);
  if (emails.includes(email)) throw invalid('That person has already joined.');
  await takeMailAllowance(tx, { userId, source, kind: 'invitation', count: 1 });

  const key = { id: randomUUID(), teamId, role };
  const invitation = { ...key, email, invitedBy: userId, invitedAt: tx.now, mailFailure: null };
  await closeInvitations(tx, team.invitationTable, { teamId, email });
  await insertRows(tx, team.invitationTable, [invitation]);

  // The account can be deleted while this waits for its lock.
  if (invitee && (await findRow(tx.db, 'users', invitee.id))) {
    await deliverInvitation(tx, invitation, invitee.id);
  }
  await tx.enqueue({ job: mailInvitation, data: key });
}

/** The person's own scope is locked, so nobody can withdraw the invitation meanwhile. */
async function answer(tx: SyncTransaction, userId: string, { id, isAccepted }: InvitationAnswer) {
  const user = await findRow(tx.db, 'users', userId);
  const received = await findRow(tx.db, 'received_invitations', id);
  if (!user || received?.userId !== userId) {
    throw new Refusal(404, 'That invitation is no longer open.');
  }

  const team = teamOf(received);
  await closeInvitations(tx, team.invitationTable, { id });
  if (isAccepted) await team.seat(tx, user);
}

async function withdraw(tx: SyncTransaction, userId: string, key: InvitationKey) {
  const team = teamOf(key);

  await tx.lock([team.scope]);
  await team.requireInviter({ db: tx.db, userId });
  await closeInvitations(tx, team.invitationTable, { id: key.id, teamId: key.teamId });
}
