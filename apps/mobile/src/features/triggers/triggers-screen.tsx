import { healthStatus, triggerList } from '@focus/client';
import type { TriggerType } from '@focus/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NotificationBanner } from '../timer/notification-banner';
import { PrivacyNote } from './privacy-note';
import { TriggerRow } from './trigger-row';
import { TriggerTypeSheet } from './trigger-type-sheet';

const startNewTrigger = (type: TriggerType) => router.push(`/trigger/new?type=${type}`);

export function TriggersScreen() {
  const triggers = useQuery(triggerList());
  const health = useQuery(healthStatus());
  const [isChoosingType, setIsChoosingType] = useState(false);

  // Without a health store there is only one type to choose.
  const add = () => (health?.hasStore ? setIsChoosingType(true) : startNewTrigger('timeOfDay'));

  return (
    <Screen
      title="Triggers"
      largeTitle
      footer={health && <Button label="New trigger" variant="soft" icon={Plus} onPress={add} />}
    >
      {triggers?.length === 0 && (
        <EmptyState
          icon={Zap}
          title="Get a nudge to focus"
          message={
            health?.hasStore
              ? 'When you wake up, finish a workout or sit too long, a trigger offers to start the timer.'
              : 'At a time that you choose, a trigger offers to start the timer.'
          }
        />
      )}

      {triggers && triggers.length > 0 && (
        <>
          <Text variant="callout" color="textSecondary">
            Get a nudge to focus when something happens.
          </Text>
          <NotificationBanner
            whenOff="Notifications are off, so triggers cannot prompt you here."
            whenInexact="Without alarms, a prompt at a set time may come late."
          />
          <RowGroup>
            {triggers.map((trigger) => (
              <TriggerRow key={trigger.id} trigger={trigger} need={health?.needs[trigger.id]} />
            ))}
          </RowGroup>
        </>
      )}

      {health?.hasStore && <PrivacyNote />}

      {isChoosingType && (
        <TriggerTypeSheet onChoose={startNewTrigger} onClose={() => setIsChoosingType(false)} />
      )}
    </Screen>
  );
}
