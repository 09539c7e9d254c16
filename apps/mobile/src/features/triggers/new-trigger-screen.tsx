import { createTrigger, healthGoals, type TriggerContent } from '@focus/client';
import { HEALTH_DATA_TYPES, newTriggerCondition, type TriggerCondition } from '@focus/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { PermissionSheet } from './permission-sheet';
import { TriggerFields } from './trigger-fields';
import { isTriggerType } from './trigger-kinds';
import { useAllowPrompts } from './use-allow-prompts';
import { useHealthStore } from './use-health-store';
import { useTriggerForm } from './use-trigger-form';

export function NewTriggerScreen() {
  const { type } = useLocalSearchParams<{ type?: string }>();
  const goals = useQuery(healthGoals());

  if (!isTriggerType(type)) return <Redirect href="/more/triggers" />;
  if (!goals) return <Screen title="New trigger" />;
  return <NewTriggerForm condition={newTriggerCondition(type, goals)} />;
}

function NewTriggerForm({ condition }: { condition: TriggerCondition }) {
  const health = useHealthStore();
  const dataType = condition.type === 'timeOfDay' ? null : HEALTH_DATA_TYPES[condition.type];
  const form = useTriggerForm({ condition, opens: 'timer', card: null });
  const allowPrompts = useAllowPrompts();
  const [awaitingPermission, setAwaitingPermission] = useState<TriggerContent>();

  const create = useBusyAction(async (device, content: TriggerContent, isEnabled: boolean) => {
    const allowing = allowPrompts();
    // A health trigger can fire the moment that it exists, and its prompt would be lost.
    if (dataType) await allowing;

    await createTrigger(device, { ...content, isEnabled });
    setAwaitingPermission(undefined);
    form.close();
  });

  const save = useBusyAction(async (_device, content: TriggerContent) => {
    const mustAsk = health && dataType && !(await health.hasPermission(dataType));
    if (mustAsk) setAwaitingPermission(content);
    else await create.run(content, true);
  });

  return (
    <Screen
      title="New trigger"
      footer={<Button label="Create trigger" onPress={form.submitTo(save.run)} />}
    >
      <TriggerFields control={form.control} condition={condition} />
      {form.discardQuestion}

      {health && dataType && awaitingPermission && (
        <PermissionSheet
          health={health}
          dataType={dataType}
          onAnswer={(isGranted) => create.run(awaitingPermission, isGranted)}
          onClose={() => setAwaitingPermission(undefined)}
        />
      )}
    </Screen>
  );
}
