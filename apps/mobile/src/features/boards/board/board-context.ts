import type { CardFilter } from '@focus/client';
import type { Column, Day, Member } from '@focus/domain';
import { createContext, use } from 'react';

import type { BoardDrag } from '../drag/board-drag';

/** What a board's columns and cards share. Every card redraws when it changes, so it rarely does. */
export const BoardContext = createContext<{
  drag: BoardDrag;
  columns: Column[];
  doneColumnId: string | undefined;
  filter: CardFilter;
  members: Member[];
  today: Day;
  isAdmin: boolean;
  editColumn: (columnId: string) => void;
  chooseDestination: (cardId: string) => void;
} | null>(null);

export function useBoardContext() {
  const context = use(BoardContext);
  if (!context) throw new Error('This must be rendered inside a board');
  return context;
}
