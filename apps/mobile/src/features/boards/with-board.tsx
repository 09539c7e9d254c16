import { boardById, boardColumns, boardMembers, myRoleOn } from '@focus/client';
import type { Board, Column, Member } from '@focus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ComponentType } from 'react';

import { useQuery } from '../../data/use-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export interface OpenBoard {
  board: Board;
  columns: Column[];
  members: Member[];
  isAdmin: boolean;
}

/** Shows a screen of the route's board, or says that the board has gone. */
export function WithBoard({ screen: BoardPage }: { screen: ComponentType<OpenBoard> }) {
  const { boardId } = useLocalSearchParams<{ boardId: string }>();
  const board = useQuery(boardById(boardId));
  const columns = useQuery(boardColumns(boardId));
  const members = useQuery(boardMembers(boardId));
  const role = useQuery(myRoleOn(boardId));

  if (board === null || role === null) return <Gone thing="board" />;
  if (!board || !columns || !members || !role) return <Screen title="" />;
  return (
    <BoardPage
      key={boardId}
      board={board}
      columns={columns}
      members={members}
      isAdmin={role === 'admin'}
    />
  );
}

export function Gone({ thing }: { thing: 'board' | 'card' }) {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SquareKanban}
        title={`This ${thing} is gone`}
        message="It was deleted, or is no longer shared with you. Your time on it is kept."
        action={{ label: 'Go to Boards', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
