import { cardSteps, type CardDestination, type CardFilter } from '@focus/client';

import { useQuery } from '../../../data/use-query';
import { Button } from '../../../ui/button';
import { ChoiceSheet } from '../../../ui/choice-sheet';
import { HStack } from '../../../ui/layout';
import { Section } from '../../../ui/panel';

const STEPS = [
  { name: 'top', label: 'Top', spokenLabel: 'Move to top' },
  { name: 'up', label: 'Up', spokenLabel: 'Move up' },
  { name: 'down', label: 'Down', spokenLabel: 'Move down' },
  { name: 'bottom', label: 'Bottom', spokenLabel: 'Move to bottom' },
] as const;

/** All that a drag can do to a card, by taps. It closes on the choice. */
export function MoveSheet({
  cardId,
  filter,
  onChoose,
  onClose,
}: {
  cardId: string;
  filter: CardFilter | undefined;
  onChoose: (destination: CardDestination) => unknown;
  onClose: () => void;
}) {
  const where = useQuery(cardSteps(cardId, filter));
  if (!where) return null;
  const { column, columns, place, count, steps } = where;

  function step(destination: CardDestination | null) {
    onClose();
    if (destination) onChoose(destination);
  }

  return (
    <ChoiceSheet
      title="Move to…"
      choices={columns.map(({ id, name }) => ({ value: id, label: name }))}
      value={column.id}
      onChoose={(columnId) => columnId !== column.id && onChoose({ columnId })}
      onClose={onClose}
      footer={
        count > 1 && (
          <Section title="In this column" trailing={`${place} of ${count}`}>
            <HStack gap="sm" wrap>
              {STEPS.map(({ name, ...labels }) => (
                <Button
                  key={name}
                  {...labels}
                  variant="neutral"
                  small
                  grow
                  disabled={!steps[name]}
                  onPress={() => step(steps[name])}
                />
              ))}
            </HStack>
          </Section>
        )
      }
    />
  );
}
