import {
  problemWith,
  thresholdNamesOf,
  THRESHOLDS,
  type ThresholdName,
  type TriggerCondition,
} from '@focus/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '../../ui/field';
import { Panel } from '../../ui/panel';
import { IconTile, Row } from '../../ui/row';
import { Segmented } from '../../ui/segmented';
import { PickerField } from '../../ui/select-field';
import { TextField } from '../../ui/text-field';
import { CardPickerSheet } from '../boards/card-picker-sheet';
import { TimeField, WeekdaysField } from './schedule-fields';
import { TRIGGER_KINDS } from './trigger-kinds';
import { useThresholdInput } from './use-threshold-input';
import type { TriggerControl } from './use-trigger-form';

const OPENS = [
  { value: 'timer', label: 'Focus on a card' },
  { value: 'brief', label: 'Daily brief' },
] as const;

/** `condition` says which fields there are. Their values are the form's. */
export function TriggerFields({
  control,
  condition,
}: {
  control: TriggerControl;
  condition: TriggerCondition;
}) {
  const kind = TRIGGER_KINDS[condition.type];
  const { value: opens, onChange: setOpens } = useController({ control, name: 'opens' }).field;

  return (
    <>
      <Panel>
        <Row title={kind.name} subtitle={kind.rule} leading={<IconTile glyph={kind.icon} />} />
      </Panel>

      {thresholdNamesOf(condition).map((name) => (
        <ThresholdField key={name} control={control} name={name} />
      ))}
      {condition.type === 'timeOfDay' && (
        <>
          <TimeField control={control} />
          <WeekdaysField control={control} />
        </>
      )}

      <Field label="Then offer">
        <Segmented label="Then offer" options={OPENS} value={opens} onChange={setOpens} />
      </Field>
      {opens === 'timer' && <CardField control={control} />}
    </>
  );
}

function ThresholdField({ control, name }: { control: TriggerControl; name: ThresholdName }) {
  const input = useThresholdInput(name);
  const { field, fieldState } = useController({
    control,
    name: `condition.${name}`,
    rules: { validate: (value) => problemWith(THRESHOLDS[name], value) },
  });
  const [text, setText] = useState(() => input.toText(field.value));

  function change(typed: string) {
    setText(typed);
    field.onChange(input.toNumber(typed));
  }

  return (
    <TextField
      {...input.props}
      value={text}
      onChangeText={change}
      error={fieldState.error?.message}
    />
  );
}

function CardField({ control }: { control: TriggerControl }) {
  const {
    field: { value: card, onChange },
    fieldState,
  } = useController({ control, name: 'card', rules: { required: 'Choose the card to focus on' } });

  return (
    <PickerField
      label="Card"
      text={card?.title}
      error={fieldState.error?.message}
      renderSheet={(close) => (
        <CardPickerSheet onChoose={({ id, title }) => onChange({ id, title })} onClose={close} />
      )}
    />
  );
}
