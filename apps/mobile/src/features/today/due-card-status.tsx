import { cardTotalSec, type DueCard } from '@focus/client';
import { formatDuration } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { HStack } from '../../ui/layout';
import { ProjectLine } from '../../ui/tag';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';
import { useCardTiming } from '../timer/use-card-timing';

/** The card's board, and the one thing that is most worth knowing about the card today. */
export function DueCardStatus({ card }: { card: DueCard }) {
  const { text, color } = useStatus(card);

  return (
    <HStack gap="xs">
      <ProjectLine color={card.color}>{card.boardName}</ProjectLine>
      <Text variant="meta" color="textMuted" tabular>
        ·{' '}
        <Text variant="meta" weight={color && 'semibold'} color={color ?? 'textMuted'}>
          {text}
        </Text>
      </Text>
    </HStack>
  );
}

function useStatus(card: DueCard): { text: string; color?: ColorName } {
  const format = useFormat();
  const today = useToday();
  const timing = useCardTiming(card.id);
  const totalSec = useQuery(cardTotalSec(card.id));

  if (timing.count > 0) return { text: 'Timing now', color: 'accent' };
  if (card.dueDate < today) {
    return { text: `Due ${format.dayNear(card.dueDate, today)}`, color: 'danger' };
  }
  if (totalSec === undefined) return { text: '' };
  return { text: totalSec > 0 ? `${formatDuration(totalSec)} tracked` : 'Not started' };
}
