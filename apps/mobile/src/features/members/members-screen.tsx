import { boardInvitations, boardMembers, leaveBoard } from '@focus/client';
import { isOnlyAdmin } from '@focus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useUserId } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { Screen } from '../../ui/screen';
import { InviteSheet } from './invite-sheet';
import { MemberRoles } from './member-roles';
import { OpenInvitations } from './open-invitations';

const showBoards = () => router.dismissTo('/');

export function MembersScreen() {
  const { boardId } = useLocalSearchParams<{ boardId: string }>();
  const userId = useUserId();
  const members = useQuery(boardMembers(boardId));
  const invitations = useQuery(boardInvitations(boardId)) ?? [];
  const [sheet, setSheet] = useState<'invite' | 'leave'>();
  const closeSheet = () => setSheet(undefined);

  const leave = useAction(async (device) => {
    closeSheet();
    await leaveBoard(device, boardId);
    showBoards();
  });

  const me = members?.find((member) => member.userId === userId);
  if (!members || !me) return <Screen title="Members">{members && <NotOnBoard />}</Screen>;

  const isAdmin = me.role === 'admin';

  return (
    <Screen
      title="Members"
      footer={
        isAdmin && (
          <Button label="Invite by email" icon={UserPlus} onPress={() => setSheet('invite')} />
        )
      }
    >
      <MemberRoles boardId={boardId} />
      <OpenInvitations invitations={invitations} mayManage={isAdmin} />
      {!isAdmin && <Footnote>Only admins invite people and change roles.</Footnote>}

      {isOnlyAdmin(members, me.userId) ? (
        <Footnote>You are the only admin. To leave, first make someone else one.</Footnote>
      ) : (
        <Button label="Leave board" variant="danger" small onPress={() => setSheet('leave')} />
      )}

      {sheet === 'invite' && (
        <InviteSheet teamId={boardId} defaultRole="member" onClose={closeSheet} />
      )}
      {sheet === 'leave' && (
        <ConfirmSheet
          title="Leave this board?"
          message="You need a new invite to come back. The time that you recorded stays."
          confirmLabel="Leave"
          destructive
          onConfirm={leave}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function NotOnBoard() {
  return (
    <EmptyState
      icon={Users}
      title="You are not on this board"
      message="It was deleted, or is no longer shared with you."
      action={{ label: 'Go to Boards', onPress: showBoards }}
    />
  );
}
