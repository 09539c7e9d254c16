import type { InvitationKey } from '@focus/domain';

import type { Job } from '../jobs/job-queue.ts';
import { findRow } from '../sync/rows.ts';
import { inviterOf } from './deliver-invitations.ts';
import { teamOf } from './teams.ts';

/** The mail holds no secret: signing in with the address is what proves the invitee. */
export const mailInvitation: Job<InvitationKey> = {
  name: 'mail-invitation',
  retry: { limit: 8, firstDelaySec: 30 },
  async run({ db, mailer, config }, key) {
    const team = teamOf(key);
    const invitation = await findRow(db, team.invitationTable, key.id);
    if (!invitation) return;

    const { name } = await team.describe(db);
    const inviter = await inviterOf(db, invitation);
    const offer = invitation.role === 'owner' ? `be an owner of “${name}”` : `the board “${name}”`;

    await mailer.send({
      to: invitation.email,
      replyTo: inviter.email,
      subject: `${inviter.displayName} invited you to ${offer}`,
      text: [
        `${inviter.displayName} (${inviter.email}) invited you to ${offer} in Focus Timer Invoicing.`,
        `To accept or decline, sign in as ${invitation.email}, in the app or at:\n${config.PUBLIC_URL}`,
        'If you did not expect this, you can ignore this email.',
      ].join('\n\n'),
    });
  },
};
