import { boardMembers, boardTags, NO_CARD_FILTER, type CardFilter } from '@focus/client';
import { withItem } from '@focus/domain';

import { useQuery } from '../../../data/use-query';
import { Button } from '../../../ui/button';
import { HStack } from '../../../ui/layout';
import { Section } from '../../../ui/panel';
import { Sheet } from '../../../ui/sheet';
import { CheckChip } from '../chip';
import { PRIORITIES } from '../priorities';

export function FilterSheet({
  boardId,
  filter,
  onChange,
  onClose,
}: {
  boardId: string;
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
  onClose: () => void;
}) {
  const members = useQuery(boardMembers(boardId)) ?? [];
  const tags = new Set([...(useQuery(boardTags(boardId)) ?? []), ...filter.tags]);

  function clear() {
    onChange(NO_CARD_FILTER);
    onClose();
  }

  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      footer={
        <HStack gap="sm" wrap>
          <Button label="Clear" variant="neutral" grow onPress={clear} />
          <Button label="Show cards" grow onPress={onClose} />
        </HStack>
      }
    >
      <Options
        title="Assignee"
        options={members.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
        chosen={filter.assigneeIds}
        onChange={(assigneeIds) => onChange({ ...filter, assigneeIds })}
      />
      <Options
        title="Priority"
        options={[...PRIORITIES].reverse()}
        chosen={filter.priority}
        onChange={(priority) => onChange({ ...filter, priority })}
      />
      <Options
        title="Tag"
        options={[...tags].map((tag) => ({ value: tag, label: tag }))}
        chosen={filter.tags}
        onChange={(chosen) => onChange({ ...filter, tags: chosen })}
      />
    </Sheet>
  );
}

function Options<Value extends string | number>({
  title,
  options,
  chosen,
  onChange,
}: {
  title: string;
  options: { value: Value; label: string }[];
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}) {
  if (options.length === 0) return null;

  return (
    <Section title={title}>
      <HStack wrap gap="sm">
        {options.map(({ value, label }) => (
          <CheckChip
            key={value}
            label={label}
            checked={chosen.includes(value)}
            onChange={(checked) => onChange(withItem(chosen, value, checked))}
          />
        ))}
      </HStack>
    </Section>
  );
}
