import type { ComponentProps } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { space, TOUCH_TARGET, typeScale, type ColorName } from '../../ui/tokens';
import { useSpokenError } from '../../ui/use-spoken-error';

/** For a title: it wraps, but Return ends the edit. The web knows only `blurOnSubmit`. */
export const WRAPPING_LINE = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
} as const;

/** For adding one thing after another. */
export const KEEPS_KEYBOARD = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

/** A phone's field grows with its text by itself. Its caret is what shows the focus on both. */
const LIKE_A_PHONE = Platform.select({
  web: { fieldSizing: 'content', outlineStyle: 'solid', outlineWidth: 0 } as const,
});

/** Text that is edited where it stands, with no box around it. */
export function BareInput({
  label,
  error,
  variant = 'body',
  color = 'text',
  style,
  ...input
}: ComponentProps<typeof TextInput> & {
  label: string;
  error?: string;
  variant?: keyof typeof typeScale;
  color?: ColorName;
}) {
  const colors = useColors();
  const paddingVertical = (TOUCH_TARGET - typeScale[variant].lineHeight) / 2;
  useSpokenError(error);

  return (
    <View style={styles.area}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        scrollEnabled={false}
        {...input}
        style={[
          typeScale[variant],
          { color: colors[color], paddingVertical, paddingHorizontal: 0 },
          LIKE_A_PHONE,
          style,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="meta" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { width: '100%', flexShrink: 1 },
  error: { paddingBottom: space.sm },
});
