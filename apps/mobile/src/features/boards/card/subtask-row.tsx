import { renameSubtask, tickSubtask } from '@focus/client';
import { problemWith, Title, type Subtask } from '@focus/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../../data/use-action';
import { Checkbox } from '../../../ui/checkbox';
import { HStack } from '../../../ui/layout';
import { useSavedText } from '../../../ui/use-saved-text';
import { BareInput, WRAPPING_LINE } from '../bare-input';

export const SubtaskRow = memo(function SubtaskRow({ subtask }: { subtask: Subtask }) {
  const tick = useAction(tickSubtask);
  const rename = useAction(renameSubtask);
  const title = useSavedText({
    stored: subtask.title,
    problemWith: (text) => problemWith(Title, text.trim()),
    save: (text) => rename(subtask.id, text),
  });
  const isDone = subtask.doneAt !== null;

  return (
    <HStack grow style={styles.row}>
      <Checkbox
        label={subtask.title}
        checked={isDone}
        onChange={(checked) => tick(subtask.id, checked)}
      />
      <BareInput
        label="Subtask title"
        color={isDone ? 'textMuted' : 'text'}
        style={isDone && styles.done}
        {...WRAPPING_LINE}
        {...title}
      />
    </HStack>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 5 },
  done: { textDecorationLine: 'line-through' },
});
