import { boardList } from '@focus/client';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';

import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ProjectDot } from '../../ui/tag';
import { CreateBoardSheet } from './create-board-sheet';

export function BoardsScreen() {
  const boards = useQuery(boardList());
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title="Boards"
      largeTitle
      footer={<Button label="Create board" icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      {boards?.length === 0 && (
        <EmptyState
          icon={SquareKanban}
          title="Start with a board"
          message="Add a card and press play. Your time is logged and ready to invoice."
        />
      )}
      {boards && boards.length > 0 && (
        <Section title="Your boards" trailing={String(boards.length)}>
          <RowGroup>
            {boards.map((board) => (
              <LinkRow
                key={board.id}
                title={board.name}
                leading={<ProjectDot color={board.color} />}
                onPress={() => router.push(`/board/${board.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isCreating && <CreateBoardSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
