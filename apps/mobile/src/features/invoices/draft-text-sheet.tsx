import { editDraft } from '@focus/client';
import { Draft, problemWith } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { TextField } from '../../ui/text-field';
import { useSavedText } from '../../ui/use-saved-text';

const INPUTS = {
  reference: {
    title: 'PO reference',
    label: 'Client’s reference',
    hint: 'A purchase order or cost centre that the client wants to see.',
    multiline: false,
  },
  notes: {
    title: 'Notes',
    label: 'Notes for the client',
    hint: 'Printed beside the payment details.',
    multiline: true,
  },
};

export function DraftTextSheet({
  draft,
  field,
  onClose,
}: {
  draft: Draft;
  field: keyof typeof INPUTS;
  onClose: () => void;
}) {
  const { title, ...input } = INPUTS[field];
  const edit = useAction(editDraft);
  const text = useSavedText({
    stored: draft[field],
    problemWith: (typed) => problemWith(Draft.get(field), typed),
    save: (typed) => edit(draft.id, { [field]: typed.trim() }),
  });
  const isUnsaved = text.error !== undefined;

  return (
    <FormSheet
      title={title}
      isDirty={isUnsaved}
      onClose={onClose}
      footer={<Button label="Done" disabled={isUnsaved} onPress={onClose} />}
    >
      <TextField {...input} {...text} autoFocus />
    </FormSheet>
  );
}
