import { invite, withdrawInvitation } from '@focus/client';
import type { Invitation } from '@focus/domain';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { MenuSheet } from '../../ui/menu-sheet';
import { RowGroup, Section } from '../../ui/panel';
import { IconTile, LinkRow, Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { ROLE_LABELS } from './roles';

/** The invitations of a board or a workspace that nobody has answered yet. */
export function OpenInvitations({
  invitations,
  mayManage,
}: {
  invitations: Invitation[];
  mayManage: boolean;
}) {
  if (invitations.length === 0) return null;

  return (
    <Section title="Invited" trailing={String(invitations.length)}>
      <RowGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.email} invitation={invitation} mayManage={mayManage} />
        ))}
      </RowGroup>
    </Section>
  );
}

function InvitationRow({ invitation, mayManage }: { invitation: Invitation; mayManage: boolean }) {
  const { email, role, invitedAt, mailFailure } = invitation;
  const invitedOn = useFormat().dayAt(invitedAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const withdraw = useBusyAction((device) => withdrawInvitation(device, invitation));
  const resend = useBusyAction(async (device) => {
    await invite(device, invitation);
    showToast(`Invited ${email} again`);
  });

  const content = {
    title: email,
    subtitle: mailFailure ? (
      <Text variant="meta" color="danger">
        The email was not delivered. {mailFailure}
      </Text>
    ) : (
      `${ROLE_LABELS[role]} · invited ${invitedOn}`
    ),
    leading: <IconTile glyph={Mail} />,
  };
  if (!mayManage) return <Row {...content} />;

  return (
    <>
      <LinkRow
        {...content}
        disabled={withdraw.isBusy || resend.isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: 'Send again', icon: Send, onPress: resend.run },
            { label: 'Withdraw invite', icon: MailX, destructive: true, onPress: withdraw.run },
          ]}
        />
      )}
    </>
  );
}
