import type { TriggerContent } from '@focus/client';
import type { TriggerCondition } from '@focus/domain';
import { useForm, type Control } from 'react-hook-form';

import { useDiscardGuard } from '../../ui/discard-guard';
import { goBack } from '../../ui/go-back';

export interface TriggerValues {
  condition: TriggerCondition;
  opens: 'timer' | 'brief';
  card: { id: string; title: string } | null;
}

export type TriggerControl = Control<TriggerValues>;

export function useTriggerForm(defaultValues: TriggerValues) {
  const form = useForm({ defaultValues });
  const guard = useDiscardGuard(form.formState.isDirty);

  return {
    control: form.control,
    discardQuestion: guard.question,

    /** Makes the handler that checks the fields, and passes the trigger on if all is well. */
    submitTo: (save: (content: TriggerContent) => Promise<unknown>) =>
      form.handleSubmit(({ condition, opens, card }) =>
        save({ condition, cardId: opens === 'timer' && card ? card.id : null }),
      ),

    close() {
      guard.release();
      goBack();
    },
  };
}
