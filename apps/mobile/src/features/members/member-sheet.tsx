import { removeMember, setMemberRole } from '@focus/client';
import { BOARD_NEEDS_AN_ADMIN, type Member } from '@focus/domain';
import { useState } from 'react';

import { useUserId } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Field } from '../../ui/field';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { BOARD_ROLES, ROLE_DESCRIPTIONS } from './roles';

export function MemberSheet({
  member,
  isOnlyAdmin,
  onClose,
}: {
  member: Member;
  isOnlyAdmin: boolean;
  onClose: () => void;
}) {
  const isMe = member.userId === useUserId();
  const setRole = useAction(setMemberRole);
  const remove = useAction(removeMember);
  const [question, setQuestion] = useState<'stepDown' | 'remove'>();

  const thenClose = (action: () => unknown) => () => {
    onClose();
    action();
  };

  if (question === 'stepDown') {
    return (
      <ConfirmSheet
        title="Stop being an admin?"
        message="Only another admin can make you one again."
        confirmLabel="Become a member"
        onConfirm={thenClose(() => setRole(member, 'member'))}
        onClose={onClose}
      />
    );
  }

  if (question === 'remove') {
    return (
      <ConfirmSheet
        title={`Remove ${member.displayName}?`}
        message="They lose the board and are taken off its cards. The time that they recorded stays."
        confirmLabel="Remove"
        destructive
        onConfirm={thenClose(() => remove(member))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        !isMe && (
          <Button
            label="Remove from board"
            variant="danger"
            onPress={() => setQuestion('remove')}
          />
        )
      }
    >
      <Text color="textSecondary" selectable>
        {member.email}
      </Text>
      <Field
        label="Role"
        hint={isOnlyAdmin ? BOARD_NEEDS_AN_ADMIN : ROLE_DESCRIPTIONS[member.role]}
      >
        <Segmented
          label="Role"
          options={BOARD_ROLES}
          value={member.role}
          disabled={isOnlyAdmin}
          onChange={(role) =>
            isMe && role === 'member' ? setQuestion('stepDown') : setRole(member, role)
          }
        />
      </Field>
    </Sheet>
  );
}
