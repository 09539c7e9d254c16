import {
  createTrigger,
  deleteTrigger,
  editTrigger,
  triggerList,
  type ListedTrigger,
  type TriggerContent,
} from '@focus/client';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';

import { useAction, useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { showUndoToast } from '../../ui/toasts';
import { TriggerFields } from './trigger-fields';
import { useTriggerForm } from './use-trigger-form';

export function EditTriggerScreen() {
  const { triggerId } = useLocalSearchParams<{ triggerId: string }>();
  const triggers = useQuery(triggerList());
  const trigger = triggers?.find(({ id }) => id === triggerId);

  if (trigger) return <EditTriggerForm key={trigger.id} trigger={trigger} />;

  return (
    <Screen title="Edit trigger">
      {triggers && (
        <EmptyState
          title="This trigger is gone"
          message="It has been deleted."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

function EditTriggerForm({ trigger }: { trigger: ListedTrigger }) {
  const { id, condition, cardId, cardTitle } = trigger;
  const form = useTriggerForm({
    condition,
    opens: cardId ? 'timer' : 'brief',
    card: cardId && cardTitle ? { id: cardId, title: cardTitle } : null,
  });

  const save = useBusyAction(async (device, content: TriggerContent) => {
    await editTrigger(device, id, content);
    form.close();
  });

  const createAgain = useAction(createTrigger);
  const remove = useBusyAction(async (device) => {
    await deleteTrigger(device, id);
    form.close();
    showUndoToast('Trigger deleted', () => createAgain(trigger));
  });

  return (
    <Screen
      title="Edit trigger"
      headerActions={<IconButton label="Delete trigger" icon={Trash} onPress={remove.run} />}
      footer={<Button label="Save" onPress={form.submitTo(save.run)} />}
    >
      <TriggerFields control={form.control} condition={condition} />
      {form.discardQuestion}
    </Screen>
  );
}
