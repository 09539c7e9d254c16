import type { Member } from '@focus/domain';
import type { ReactNode } from 'react';

import { useUserId } from '../../data/app-context';
import { Avatar } from '../../ui/avatar';
import { LinkRow, Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** A board's member or a workspace's owner. */
export function PersonRow({
  person,
  trailing,
  onPress,
}: {
  person: Pick<Member, 'userId' | 'displayName' | 'email'>;
  trailing?: ReactNode;
  onPress?: () => unknown;
}) {
  const isMe = person.userId === useUserId();
  const content = {
    title: isMe ? `${person.displayName} (you)` : person.displayName,
    subtitle: (
      <Text variant="meta" color="textMuted" numberOfLines={1}>
        {person.email}
      </Text>
    ),
    leading: <Avatar person={person} size={40} />,
    trailing,
  };

  return onPress ? <LinkRow {...content} onPress={onPress} /> : <Row {...content} />;
}
