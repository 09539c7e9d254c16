import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from './button';
import { ChoiceSheet, type Choice } from './choice-sheet';
import type { FieldProps } from './field';
import { PickerField } from './select-field';

/** A `SelectField` whose sheet also leads to making a new choice. */
export function SelectOrAddField<Value extends string | null>({
  choices,
  value,
  onChange,
  addLabel,
  renderAddSheet,
  ...picker
}: FieldProps & {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** Undefined for someone who may not add. */
  addLabel: string | undefined;
  renderAddSheet: (close: () => void) => ReactNode;
  placeholder?: string;
  disabled?: boolean;
}) {
  const [isAdding, setIsAdding] = useState(false);

  function renderSheet(close: () => void) {
    if (isAdding) {
      return renderAddSheet(() => {
        setIsAdding(false);
        close();
      });
    }
    return (
      <ChoiceSheet
        title={picker.label}
        choices={choices}
        value={value}
        onChoose={onChange}
        onClose={close}
        footer={
          addLabel && (
            <Button label={addLabel} icon={Plus} variant="soft" onPress={() => setIsAdding(true)} />
          )
        }
      />
    );
  }

  const text = choices.find((choice) => choice.value === value)?.label;
  return <PickerField {...picker} text={text} renderSheet={renderSheet} />;
}
