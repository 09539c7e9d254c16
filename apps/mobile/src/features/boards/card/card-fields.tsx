import { boardMembers, editCard } from '@focus/client';
import { type Card, firstName } from '@focus/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';

import { useUserId } from '../../../data/app-context';
import { useAction } from '../../../data/use-action';
import { useFormat } from '../../../data/use-format';
import { useToday } from '../../../data/use-now';
import { useQuery } from '../../../data/use-query';
import { Avatars } from '../../../ui/avatar';
import { ChoiceSheet } from '../../../ui/choice-sheet';
import { FieldGrid, GridField } from '../../../ui/field-grid';
import { Icon } from '../../../ui/icon';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { PRIORITIES, PriorityFlag, priorityOf } from '../priorities';
import { AssigneeSheet } from './assignee-sheet';
import { DueSheet } from './due-sheet';
import { TagSheet } from './tag-sheet';

const PRIORITY_CHOICES = PRIORITIES.map(({ value, label }) => ({
  value,
  label,
  leading: <PriorityFlag priority={value} size={20} />,
})).reverse();

/** Priority, due date, assignees and tags. Each opens a sheet that saves as it goes. */
export function CardFields({ card }: { card: Card }) {
  const members = useQuery(boardMembers(card.boardId)) ?? [];
  const [sheet, setSheet] = useState<'priority' | 'due' | 'assignees' | 'tags'>();
  const edit = useAction(editCard);
  const userId = useUserId();
  const today = useToday();
  const format = useFormat();

  const close = () => setSheet(undefined);
  const priority = priorityOf(card.priority).label;
  const due = card.dueDate ? format.dayName(card.dueDate, today) : 'No date';
  const assignees = members.filter((member) => card.assigneeIds.includes(member.userId));
  const names = assignees.map((one) =>
    one.userId === userId ? 'You' : firstName(one.displayName),
  );
  const people = names.join(', ') || 'Nobody';
  const tags = card.tags.join(', ') || 'No tags';

  return (
    <>
      <FieldGrid>
        <GridField label="Priority" text={priority} onPress={() => setSheet('priority')}>
          <PriorityFlag priority={card.priority} />
          <Value text={priority} isSet={card.priority > 0} />
        </GridField>
        <GridField label="Due" text={due} onPress={() => setSheet('due')}>
          <Icon glyph={Calendar} color={card.dueDate ? 'text' : 'textMuted'} size={16} />
          <Value text={due} isSet={card.dueDate !== null} />
        </GridField>
        <GridField label="Assignees" onPress={() => setSheet('assignees')}>
          <View aria-hidden>
            <Avatars people={assignees} />
          </View>
          <Value text={people} isSet={assignees.length > 0} />
        </GridField>
        <GridField label="Tags" text={tags} onPress={() => setSheet('tags')}>
          {card.tags.length === 0 && <Value text={tags} isSet={false} />}
          {card.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </GridField>
      </FieldGrid>

      {sheet === 'priority' && (
        <ChoiceSheet
          title="Priority"
          choices={PRIORITY_CHOICES}
          value={card.priority}
          onChoose={(chosen) => edit(card.id, { priority: chosen })}
          onClose={close}
        />
      )}
      {sheet === 'due' && <DueSheet card={card} onClose={close} />}
      {sheet === 'assignees' && <AssigneeSheet card={card} members={members} onClose={close} />}
      {sheet === 'tags' && <TagSheet card={card} onClose={close} />}
    </>
  );
}

function Value({ text, isSet }: { text: string; isSet: boolean }) {
  return (
    <Text variant="callout" weight="medium" color={isSet ? 'text' : 'textMuted'} numberOfLines={2}>
      {text}
    </Text>
  );
}
