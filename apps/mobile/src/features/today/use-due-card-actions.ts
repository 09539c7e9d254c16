import { completeCard, editCard, moveCard, type DueCard } from '@focus/client';
import type { Day } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { showUndoToast } from '../../ui/toasts';

/** Each offers undo, and resolves to whether it worked. */
export function useDueCardActions() {
  const format = useFormat();
  const move = useAction(moveCard);
  const edit = useAction(editCard);

  const complete = useAction(async (device, { id, columnId }: DueCard) => {
    await completeCard(device, id);
    showUndoToast('Card completed', () => move(id, { columnId }));
  });

  const postpone = useAction(async (device, { id, dueDate }: DueCard, day: Day) => {
    await editCard(device, id, { dueDate: day });
    showUndoToast(`Now due ${format.day(day)}`, () => edit(id, { dueDate }));
  });

  return { complete, postpone };
}
