import type { Invitation, InvitationKey } from '@focus/domain';

import type { Job } from '../jobs/job-queue.ts';
import { explainMailFailure } from '../mail/mail-failure.ts';
import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';
import { findRow, updateRows } from '../sync/rows.ts';
import { transact } from '../sync/transaction.ts';
import { inviterOf } from './deliver-invitations.ts';
import { teamOf } from './teams.ts';

export const mailInvitation: Job<InvitationKey> = {
  name: 'mail-invitation',
  retry: { limit: 8, firstDelaySec: 30 },

  async run(services, key, { isLast }) {
    const table = teamOf(key).invitationTable;
    const invitation = await findRow(services.db, table, key.id);
    if (!invitation) return;

    try {
      await services.mailer.send(await composeMail(services, invitation));
    } catch (error) {
      const { reason: mailFailure, isFinal } = explainMailFailure(error);
      if (!isFinal && !isLast) throw error;

      await transact(services, [], (tx) => updateRows(tx, table, [invitation], { mailFailure }));
    }
  },
};

/** The mail holds no secret: signing in with the address is what proves the invitee. */
async function composeMail({ db, config }: Services, invitation: Invitation): Promise<Mail> {
  const { name } = await teamOf(invitation).describe(db);
  const inviter = await inviterOf(db, invitation);
  const offer = invitation.role === 'owner' ? `be an owner of “${name}”` : `the board “${name}”`;

  return {
    to: invitation.email,
    replyTo: inviter.email,
    subject: `${inviter.displayName} invited you to ${offer}`,
    text: [
      `${inviter.displayName} (${inviter.email}) invited you to ${offer} in Focus Timer Invoicing.`,
      `To accept or decline, sign in as ${invitation.email}, in the app or at:\n${config.PUBLIC_URL}`,
      'If you did not expect this, you can ignore this email.',
    ].join('\n\n'),
  };
}
