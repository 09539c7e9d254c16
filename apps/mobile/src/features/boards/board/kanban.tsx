import { moveColumn, type CardFilter } from '@focus/client';
import { doneColumnOf } from '@focus/domain';
import { useMemo, useState } from 'react';

import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { createBoardDrag } from '../drag/board-drag';
import type { Landing, Lifted } from '../drag/board-geometry';
import { useCardMoves } from '../move/use-card-moves';
import { ColumnSheet } from '../settings/column-sheet';
import type { OpenBoard } from '../with-board';
import { BoardContext } from './board-context';
import { ColumnRow } from './column-row';

/** The columns, with what they share and the sheets that they open. */
export function Kanban({
  board,
  columns,
  isAdmin,
  members,
  filter,
}: OpenBoard & { filter: CardFilter }) {
  const [drag] = useState(createBoardDrag);
  const [editedId, editColumn] = useState<string>();
  const { moveTo, chooseDestination, sheet } = useCardMoves(filter);
  const placeColumn = useAction(moveColumn);
  const today = useToday();

  const edited = columns.find((column) => column.id === editedId);
  const doneColumnId = doneColumnOf(board, columns)?.id;
  const context = useMemo(
    () => ({
      drag,
      columns,
      doneColumnId,
      filter,
      members,
      today,
      isAdmin,
      editColumn,
      chooseDestination,
    }),
    [drag, columns, doneColumnId, filter, members, today, isAdmin, chooseDestination],
  );

  function drop({ kind, id }: Lifted, { listId, index, afterId }: Landing) {
    return kind === 'column' ? placeColumn(id, index) : moveTo(id, { columnId: listId, afterId });
  }

  return (
    <BoardContext value={context}>
      <ColumnRow onDrop={drop} />
      {sheet}
      {edited && isAdmin && (
        <ColumnSheet
          board={board}
          columns={columns}
          column={edited}
          onClose={() => editColumn(undefined)}
        />
      )}
    </BoardContext>
  );
}
