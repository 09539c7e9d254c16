import { deleteColumn, editColumn, moveColumn } from '@focus/client';
import { doneColumnOf, Name, problemWith, type Board, type Column } from '@focus/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { FormSheet } from '../../../ui/discard-guard';
import { Field } from '../../../ui/field';
import { HStack } from '../../../ui/layout';
import { Segmented } from '../../../ui/segmented';
import { SelectField } from '../../../ui/select-field';
import { TextField } from '../../../ui/text-field';
import { useSavedText } from '../../../ui/use-saved-text';
import { SORT_RULE_LABELS } from '../wording';

const SORT_RULES = (['manual', 'dueDate', 'priority'] as const).map((value) => ({
  value,
  label: SORT_RULE_LABELS[value],
}));

/** An admin's controls for one column. Each saves as it goes. */
export function ColumnSheet({
  board,
  columns,
  column,
  onClose,
}: {
  board: Board;
  columns: Column[];
  column: Column;
  onClose: () => void;
}) {
  const [isDeleting, setIsDeleting] = useState(false);
  const edit = useAction(editColumn);
  const move = useAction(moveColumn);
  const remove = useAction(async (device) => {
    await deleteColumn(device, column.id);
    onClose();
  });
  const name = useSavedText({
    stored: column.name,
    problemWith: (text) => problemWith(Name, text.trim()),
    save: (text) => edit(column.id, { name: text }),
  });

  const others = columns.filter((other) => other !== column);
  const places = ['First', ...others.map((other) => `After ${other.name}`)];
  const isDoneColumn = doneColumnOf(board, columns) === column;
  const consequences = [
    `Its cards move to ${others[0]?.name}.`,
    isDoneColumn && `${others.at(-1)?.name} becomes the done column.`,
  ];

  return (
    <FormSheet
      title="Column"
      isDirty={name.error !== undefined}
      onClose={onClose}
      footer={
        <HStack gap="sm" wrap>
          <Button
            label="Delete"
            icon={Trash}
            variant="danger"
            grow
            disabled={others.length === 0}
            onPress={() => setIsDeleting(true)}
          />
          <Button label="Done" grow disabled={name.error !== undefined} onPress={onClose} />
        </HStack>
      }
    >
      <TextField label="Column name" returnKeyType="done" {...name} />
      <Field label="Sort cards">
        <Segmented
          label="Sort cards"
          options={SORT_RULES}
          value={column.sortRule}
          onChange={(sortRule) => edit(column.id, { sortRule })}
        />
      </Field>
      <SelectField
        label="Move to…"
        choices={places.map((label, index) => ({ value: index, label }))}
        value={columns.indexOf(column)}
        onChange={(index) => move(column.id, index)}
      />
      {isDeleting && (
        <ConfirmSheet
          title={`Delete ${column.name}?`}
          message={consequences.filter(Boolean).join(' ')}
          confirmLabel="Delete column"
          destructive
          onConfirm={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
