import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ChoiceSheet, type Choice } from './choice-sheet';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon, type Glyph } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({
  text,
  icon = ChevronDown,
  placeholder = 'Choose',
  disabled,
  renderSheet,
  ...field
}: PickerProps & {
  text: string | undefined;
  icon?: Glyph;
  renderSheet: (close: () => void) => ReactNode;
}) {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={open}
        style={[styles.box, field.error !== undefined && styles.invalid]}
      >
        <HStack spread gap="sm">
          <Text color={text === undefined ? 'textMuted' : 'text'} numberOfLines={1}>
            {text ?? placeholder}
          </Text>
          <Icon glyph={icon} color="textMuted" />
        </HStack>
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Field>
  );
}

export function SelectField<Value extends string | number | null>({
  choices,
  value,
  onChange,
  ...picker
}: PickerProps & {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}) {
  return (
    <PickerField
      {...picker}
      text={choices.find((choice) => choice.value === value)?.label}
      renderSheet={(close) => (
        <ChoiceSheet
          title={picker.label}
          choices={choices}
          value={value}
          onChoose={onChange}
          onClose={close}
        />
      )}
    />
  );
}
