import type { ReactNode } from 'react';

import { HStack, VStack } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { useSpokenError } from './use-spoken-error';

export interface FieldProps {
  label: string;
  /** At the end of the label's line. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  aside,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  useSpokenError(error);

  return (
    <VStack gap="sm">
      <HStack spread gap="sm">
        <Text variant="callout" weight="semibold">
          {label}
        </Text>
        {aside}
      </HStack>
      {children}
      {note !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="meta"
          color={error ? 'danger' : 'textMuted'}
        >
          {note}
        </Text>
      )}
    </VStack>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
