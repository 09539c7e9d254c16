import { clientList, peopleWithTime, projectList, type TimesheetFilter } from '@focus/client';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import type { Choice } from '../../ui/choice-sheet';
import { HStack } from '../../ui/layout';
import { SelectField } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { ProjectDot, Tag } from '../../ui/tag';
import { TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export type Filters = Omit<TimesheetFilter, 'range' | 'timeZone'>;

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

const BILLED_STATES: Choice<NonNullable<Filters['billedState']>>[] = [
  { value: 'unbilled', label: 'Unbilled' },
  { value: 'billed', label: 'Billed' },
  { value: 'notBillable', label: 'Not billable' },
];

export function FilterSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  return (
    <Sheet title="Filter" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {useFilterFields().map(({ name, label, choices }) => (
        <SelectField
          key={name}
          label={label}
          choices={[{ value: null, label: 'All' }, ...choices]}
          value={value[name] ?? null}
          onChange={(chosen) => onChange({ ...value, [name]: chosen ?? undefined })}
        />
      ))}
    </Sheet>
  );
}

export function ActiveFilters({ value, onChange }: Props) {
  const active = useFilterFields().filter(({ name }) => value[name]);
  if (active.length === 0) return null;

  return (
    <HStack gap="sm" wrap>
      {active.map(({ name, label, choices }) => {
        const text = choices.find((choice) => choice.value === value[name])?.label ?? label;
        return (
          <Touchable
            key={name}
            aria-label={`Remove filter: ${text}`}
            onPress={() => onChange({ ...value, [name]: undefined })}
            style={styles.chip}
          >
            <Tag label={text} tone="accent" icon={X} pill />
          </Touchable>
        );
      })}
    </HStack>
  );
}

/** Leaves out a filter that has nothing to choose, such as Client for someone with none. */
function useFilterFields() {
  const projects = useQuery(projectList()) ?? [];
  const clients = useQuery(clientList()) ?? [];
  const people = useQuery(peopleWithTime()) ?? [];
  const names = new Map(people.map((person) => [person.userId, person.displayName]));

  const fields: { name: keyof Filters; label: string; choices: Choice<string>[] }[] = [
    {
      name: 'projectId',
      label: 'Project',
      choices: projects.map(({ id, name, color }) => ({
        value: id,
        label: name,
        leading: <ProjectDot color={color} />,
      })),
    },
    {
      name: 'clientId',
      label: 'Client',
      choices: clients.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      name: 'userId',
      label: 'Person',
      choices: [...names].map(([value, label]) => ({ value, label })),
    },
    { name: 'billedState', label: 'Billing', choices: BILLED_STATES },
  ];
  return fields.filter(({ choices }) => choices.length > 0);
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
