import { boardList, receivedInvitations } from '@focus/client';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useQuery } from '../../../data/use-query';
import { Button, IconButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { RowGroup, Section } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { InvitationList } from '../../members/invitation-list';
import { BoardRow } from './board-row';
import { CreateBoardSheet } from './create-board-sheet';
import { FirstBoardPicture } from './first-board-picture';

export function BoardsScreen() {
  const boards = useQuery(boardList());
  const invitations = useQuery(receivedInvitations());
  const [isCreating, setIsCreating] = useState(false);
  const isFirstRun = boards?.length === 0;

  return (
    <Screen
      title="Boards"
      largeTitle
      headerActions={
        !isFirstRun && (
          <IconButton label="Search" icon={Search} onPress={() => router.push('/search')} />
        )
      }
      footer={
        <>
          {isFirstRun && invitations?.length === 0 && (
            <Text variant="meta" color="textMuted" centered>
              Joining a team? Your invite will show up here.
            </Text>
          )}
          <Button
            label="Create board"
            icon={Plus}
            variant={isFirstRun ? 'primary' : 'soft'}
            onPress={() => setIsCreating(true)}
          />
        </>
      }
    >
      <InvitationList />
      {isFirstRun && (
        <EmptyState
          picture={<FirstBoardPicture />}
          title="Start with a board"
          message="Add a card and press play. Your time is logged and ready to invoice."
        />
      )}
      {boards && !isFirstRun && (
        <Section title="Your boards" trailing={String(boards.length)}>
          <RowGroup>
            {boards.map((board) => (
              <BoardRow key={board.id} board={board} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isCreating && <CreateBoardSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
