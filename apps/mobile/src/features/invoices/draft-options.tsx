import { editDraft } from '@focus/client';
import type { Draft } from '@focus/domain';
import { useState } from 'react';

import { useAction } from '../../data/use-action';
import { RowGroup } from '../../ui/panel';
import { LinkRow, SwitchRow } from '../../ui/row';
import { DraftTextSheet } from './draft-text-sheet';

export function DraftOptions({ draft }: { draft: Draft }) {
  const edit = useAction(editDraft);
  const [isEditingNotes, setIsEditingNotes] = useState(false);

  return (
    <>
      <RowGroup>
        <LinkRow
          title="Notes"
          subtitle={draft.notes || 'None'}
          onPress={() => setIsEditingNotes(true)}
        />
        <SwitchRow
          title="List the time"
          subtitle="Adds every entry, with its date, to the PDF."
          value={draft.hasTimeList}
          onChange={(hasTimeList) => edit(draft.id, { hasTimeList })}
        />
      </RowGroup>
      {isEditingNotes && (
        <DraftTextSheet draft={draft} field="notes" onClose={() => setIsEditingNotes(false)} />
      )}
    </>
  );
}
