import { editCard } from '@focus/client';
import { addDays, type Card, type Day } from '@focus/domain';

import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { DaySheet } from '../../../ui/day-field';
import { Shortcuts } from '../../../ui/shortcuts';

export function DueSheet({ card, onClose }: { card: Card; onClose: () => void }) {
  const today = useToday();
  const setDue = useAction((device, dueDate: Day | null) => {
    onClose();
    return editCard(device, card.id, { dueDate });
  });

  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    card.dueDate
      ? { label: 'No date', value: null }
      : { label: 'In a week', value: addDays(today, 7) },
  ];

  return (
    <DaySheet title="Due date" value={card.dueDate} onChoose={setDue} onClose={onClose}>
      <Shortcuts options={shortcuts} onChoose={setDue} />
    </DaySheet>
  );
}
