import { addColumn } from '@focus/client';
import { Name, problemWith } from '@focus/domain';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { RowGroup, Section } from '../../../ui/panel';
import { LinkRow } from '../../../ui/row';
import { AddLine } from '../add-line';
import type { OpenBoard } from '../with-board';
import { SORT_RULE_LABELS } from '../wording';
import { ColumnSheet } from './column-sheet';

export function ColumnSettings({ board, columns, isAdmin }: OpenBoard) {
  const [editedId, setEditedId] = useState<string>();
  const add = useAction(addColumn);
  const edited = columns.find((column) => column.id === editedId);

  return (
    <Section title="Columns">
      <RowGroup>
        {columns.map((column) => (
          <LinkRow
            key={column.id}
            title={column.name}
            trailing={SORT_RULE_LABELS[column.sortRule]}
            disabled={!isAdmin}
            onPress={() => setEditedId(column.id)}
          />
        ))}
        <AddLine
          label="Add column"
          fieldLabel="New column"
          problemWith={(name) => problemWith(Name, name)}
          add={(name) => add(board.id, name)}
          disabled={!isAdmin}
        />
      </RowGroup>
      {edited && isAdmin && (
        <ColumnSheet
          board={board}
          columns={columns}
          column={edited}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Section>
  );
}
