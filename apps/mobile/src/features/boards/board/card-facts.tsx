import type { CardFace } from '@focus/client';
import { counted, type Day, daysBetween, formatDuration } from '@focus/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../data/use-format';
import { Avatars } from '../../../ui/avatar';
import { Icon } from '../../../ui/icon';
import { HStack } from '../../../ui/layout';
import { Ring } from '../../../ui/ring';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { space, type ColorName } from '../../../ui/tokens';
import { PriorityFlag, priorityOf } from '../priorities';
import { useBoardContext } from './board-context';

const ICON_SIZE = 14;

/** Priority and due date. */
export function CardPlan({ card, isDone }: { card: CardFace; isDone?: boolean }) {
  if (card.priority === 0 && !card.dueDate) return null;
  const { label, color } = priorityOf(card.priority);

  return (
    <HStack wrap style={styles.facts}>
      {card.priority > 0 && (
        <Fact text={label} color={color}>
          <PriorityFlag priority={card.priority} size={ICON_SIZE} />
        </Fact>
      )}
      {card.dueDate && <Due dueDate={card.dueDate} isDone={isDone} />}
    </HStack>
  );
}

function Due({ dueDate, isDone }: { dueDate: Day; isDone?: boolean }) {
  const { today } = useBoardContext();
  const format = useFormat();
  const isOverdue = dueDate < today && !isDone;
  const color = isOverdue ? 'danger' : 'textSecondary';
  const text = isOverdue
    ? `${counted(daysBetween(dueDate, today), 'day')} overdue`
    : format.dayName(dueDate, today);

  return (
    <Fact text={text} color={color}>
      <Icon glyph={Calendar} color={color} size={ICON_SIZE} />
    </Fact>
  );
}

export function CardTags({ tags }: { tags: string[] }) {
  if (tags.length === 0) return null;

  return (
    <HStack wrap gap="xs">
      {tags.map((tag) => (
        <Tag key={tag} label={tag} />
      ))}
    </HStack>
  );
}

/** Subtasks, time, who is timing and who is assigned. */
export function CardProgress({ card, timingCount }: { card: CardFace; timingCount: number }) {
  const { members } = useBoardContext();
  const colors = useColors();
  const { subtaskCount, tickedCount, totalSec } = card;
  const assignees = members.filter((member) => card.assigneeIds.includes(member.userId));
  if (!subtaskCount && !totalSec && !timingCount && assignees.length === 0) return null;

  return (
    <HStack gap="sm">
      <HStack grow wrap style={styles.facts}>
        {subtaskCount > 0 && (
          <Fact text={`${tickedCount}/${subtaskCount}`}>
            <Ring
              size={ICON_SIZE}
              thickness={2.5}
              fraction={tickedCount / subtaskCount}
              color={colors.textSecondary}
              trackColor={colors.divider}
            />
          </Fact>
        )}
        {totalSec > 0 && (
          <Fact text={formatDuration(totalSec)}>
            <Icon glyph={Clock} color="textSecondary" size={ICON_SIZE} />
          </Fact>
        )}
        {timingCount > 0 && (
          <Fact text={`${timingCount} timing`} color="accent">
            <Icon glyph={Circle} color="accent" size={8} filled />
          </Fact>
        )}
      </HStack>
      <Avatars people={assignees} />
    </HStack>
  );
}

function Fact({
  text,
  color = 'textSecondary',
  children,
}: {
  text: string;
  color?: ColorName;
  children: ReactNode;
}) {
  return (
    <HStack gap="xs">
      {children}
      <Text variant="meta" weight="medium" color={color} tabular>
        {text}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: space.md, rowGap: space.xs } });
