import { editCard } from '@focus/client';
import { addDays, type Card, type Day } from '@focus/domain';

import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { Button } from '../../../ui/button';
import { DaySheet } from '../../../ui/day-field';
import { HStack } from '../../../ui/layout';

export function DueSheet({ card, onClose }: { card: Card; onClose: () => void }) {
  const today = useToday();
  const setDue = useAction((device, dueDate: Day | null) => {
    onClose();
    return editCard(device, card.id, { dueDate });
  });

  const shortcuts = [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: addDays(today, 1) },
    card.dueDate ? { label: 'No date', day: null } : { label: 'In a week', day: addDays(today, 7) },
  ];

  return (
    <DaySheet title="Due date" value={card.dueDate} onChoose={setDue} onClose={onClose}>
      <HStack gap="sm" wrap>
        {shortcuts.map(({ label, day }) => (
          <Button
            key={label}
            label={label}
            variant="neutral"
            small
            grow
            onPress={() => setDue(day)}
          />
        ))}
      </HStack>
    </DaySheet>
  );
}
