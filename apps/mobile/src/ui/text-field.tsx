import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput } from 'react-native';

import { Field, useFieldStyles, type FieldProps } from './field';
import { makeStyles, useColors } from './theme';
import { typeScale } from './tokens';

export type TextFieldProps = FieldProps & ComponentProps<typeof TextInput>;

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({ label, aside, hint, error, style, ...input }: TextFieldProps) {
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();

  return (
    <Field label={label} aside={aside} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...input}
        style={[
          field.box,
          styles.text,
          input.multiline && styles.multiline,
          input.editable === false && styles.disabled,
          error !== undefined && field.invalid,
          style,
        ]}
      />
    </Field>
  );
}

/** A `TextField` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  text: { fontSize: typeScale.body.fontSize, color: colors.text, outlineColor: colors.accent },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  disabled: { color: colors.textMuted, borderColor: colors.divider, backgroundColor: colors.fill },
}));
