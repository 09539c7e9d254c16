import { addEntry, newEntryDefaults } from '@focus/client';
import { startOfMinute } from '@focus/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useDevice } from '../../data/app-context';
import { useQuery } from '../../data/use-query';
import { Screen } from '../../ui/screen';
import { EntryEditor } from './entry-editor';

export function NewEntryScreen() {
  const { cardId = null } = useLocalSearchParams<{ cardId?: string }>();
  const device = useDevice();
  const defaults = useQuery(newEntryDefaults(cardId));
  const [start] = useState(() => startOfMinute(device.now()));
  if (!defaults) return <Screen title="Add time" />;

  return (
    <EntryEditor
      title="Add time"
      entry={{ ...defaults, start, durationSec: 0, note: '' }}
      save={(device, fields, userId) => addEntry(device, { ...fields, userId })}
    />
  );
}
