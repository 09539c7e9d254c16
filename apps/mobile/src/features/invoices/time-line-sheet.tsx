import { rewordTask, setTaskLeftOut } from '@focus/client';
import { LineDescription, problemWith, type Draft, type DraftLine } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { RowGroup } from '../../ui/panel';
import { SwitchRow } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { useSavedText } from '../../ui/use-saved-text';

export function TimeLineSheet({
  draft,
  line,
  onClose,
}: {
  draft: Draft;
  line: DraftLine;
  onClose: () => void;
}) {
  const taskKey = line.source;
  const reword = useAction(rewordTask);
  const setLeftOut = useAction(setTaskLeftOut);

  const description = useSavedText({
    stored: draft.rewordedTasks.find(({ id }) => id === taskKey)?.description ?? line.description,
    problemWith: (typed) => problemWith(LineDescription, typed),
    save: (typed) => reword(draft.id, taskKey, typed),
  });
  const isUnsaved = description.error !== undefined;

  return (
    <FormSheet
      title={`Time on ${line.detail}`}
      isDirty={isUnsaved}
      onClose={onClose}
      footer={<Button label="Done" disabled={isUnsaved} onPress={onClose} />}
    >
      <TextField label="Description" hint="Only this invoice changes." {...description} />
      <RowGroup>
        <SwitchRow
          title="Bill on this invoice"
          subtitle="Time that is left out stays ready to bill."
          value={!draft.leftOutTasks.includes(taskKey)}
          onChange={(isBilled) => setLeftOut(draft.id, taskKey, !isBilled)}
        />
      </RowGroup>
    </FormSheet>
  );
}
