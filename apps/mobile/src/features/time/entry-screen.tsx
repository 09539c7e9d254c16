import { deleteEntry, editEntry, entryById, restoreEntry } from '@focus/client';
import type { Session } from '@focus/domain';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { showUndoToast } from '../../ui/toasts';
import { BilledEntry } from './billed-entry';
import { EntryEditor } from './entry-editor';

export function EntryScreen() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const restore = useAction(restoreEntry);

  // A deleted entry stays on show while the screen slides away.
  const [deleted, setDeleted] = useState<Session>();
  const stored = useQuery(entryById(entryId));
  const entry = deleted ?? stored;

  if (!entry) {
    return (
      <Screen title="Edit time">
        {entry === null && (
          <EmptyState
            icon={Clock}
            title="This entry is gone"
            message="It was deleted, perhaps on another device."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </Screen>
    );
  }
  if (entry.invoiceId) return <BilledEntry entry={entry} />;

  return (
    <EntryEditor
      title="Edit time"
      entry={entry}
      save={(device, fields) => editEntry(device, entry.id, fields)}
      remove={async (device) => {
        await deleteEntry(device, entry.id);
        setDeleted(entry);
        showUndoToast('Time deleted', () => restore(entry));
      }}
    />
  );
}
