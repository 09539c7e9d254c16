import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from './button';
import { ChoiceSheet, type Choice } from './choice-sheet';
import type { FieldProps } from './field';
import { PickerField } from './select-field';

interface Choosing<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** Undefined for someone who may not add. */
  addLabel: string | undefined;
  renderAddSheet: (close: () => void) => ReactNode;
}

/** A `SelectField` whose sheet also leads to making a new choice. */
export function SelectOrAddField<Value extends string | null>(
  props: FieldProps & Choosing<Value> & { placeholder?: string; disabled?: boolean },
) {
  const { choices, value, onChange, addLabel, renderAddSheet, ...picker } = props;

  return (
    <PickerField
      {...picker}
      text={choices.find((choice) => choice.value === value)?.label}
      renderSheet={(close) => <ChooseOrAddSheet {...props} onClose={close} />}
    />
  );
}

/** With nothing to choose from yet, it goes straight to adding. */
function ChooseOrAddSheet<Value extends string | null>({
  label,
  choices,
  value,
  onChange,
  addLabel,
  renderAddSheet,
  onClose,
}: Choosing<Value> & { onClose: () => void }) {
  const [isAdding, setIsAdding] = useState(
    addLabel !== undefined && choices.every((choice) => choice.value === null),
  );
  if (isAdding) return renderAddSheet(onClose);

  return (
    <ChoiceSheet
      title={label}
      choices={choices}
      value={value}
      onChoose={onChange}
      onClose={onClose}
      footer={
        addLabel && (
          <Button label={addLabel} icon={Plus} variant="soft" onPress={() => setIsAdding(true)} />
        )
      }
    />
  );
}
