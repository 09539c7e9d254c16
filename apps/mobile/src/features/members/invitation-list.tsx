import { answerInvitation, receivedInvitations } from '@focus/client';
import { counted, type ReceivedInvitation } from '@focus/domain';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';

import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { IconTile } from '../../ui/row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';

/** A card for each invitation that waits for the person's answer. */
export function InvitationList() {
  const invitations = useQuery(receivedInvitations());
  return invitations?.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, teamName, role } = invitation;
  const decline = useBusyAction((device) => answerInvitation(device, { id, isAccepted: false }));
  const accept = useBusyAction(async (device) => {
    await answerInvitation(device, { id, isAccepted: true });
    showToast(role === 'owner' ? `You are now an owner of ${teamName}` : `You joined ${teamName}`);
  });

  return (
    <Panel padded>
      <HStack gap="md">
        <IconTile glyph={role === 'owner' ? Building : Mail} />
        <VStack grow>
          <Text variant="headline" numberOfLines={2}>
            {teamName}
          </Text>
          <Text variant="meta" color="textMuted">
            {summaryOf(invitation)}
          </Text>
        </VStack>
        <Tag label="Invite" tone="info" pill />
      </HStack>
      <HStack gap="sm">
        <VStack grow>
          <Button
            label="Decline"
            spokenLabel={`Decline invite to ${teamName}`}
            variant="neutral"
            small
            busy={decline.isBusy}
            disabled={accept.isBusy}
            onPress={decline.run}
          />
        </VStack>
        <VStack grow>
          <Button
            label="Accept invite"
            spokenLabel={`Accept invite to ${teamName}`}
            variant="strong"
            small
            busy={accept.isBusy}
            disabled={decline.isBusy}
            onPress={accept.run}
          />
        </VStack>
      </HStack>
    </Panel>
  );
}

function summaryOf({ inviterName, role, teamSize }: ReceivedInvitation): string {
  if (role === 'owner') return `${inviterName} invited you to be an owner`;
  return `${inviterName} invited you · ${counted(teamSize, 'member')}`;
}
