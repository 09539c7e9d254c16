import { cardEntryDays } from '@focus/client';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useTimeZone } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { addTimeTo } from './card-time';
import { ENTRIES_PER_PAGE, EntryList } from './entry-list';

export function CardTimeScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const timeZone = useTimeZone();
  const [count, setCount] = useState(ENTRIES_PER_PAGE);
  const page = useQuery(cardEntryDays(cardId, { timeZone, count }), { keepPrevious: true });

  return (
    <Screen
      title="Logged time"
      scroll={false}
      footer={
        <Button label="Add time" variant="soft" icon={Plus} onPress={() => addTimeTo(cardId)} />
      }
    >
      <EntryList
        page={page}
        onNeedMore={setCount}
        empty={
          <EmptyState
            icon={Clock}
            title="No time on this card"
            message="Focus on it, or add time by hand."
          />
        }
      />
    </Screen>
  );
}
