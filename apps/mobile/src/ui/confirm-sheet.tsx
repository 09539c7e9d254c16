import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { HStack } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './tokens';

/** Ask only before what cannot be undone. Otherwise act, and offer undo. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  onConfirm,
  onClose,
  children,
}: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}) {
  return (
    <Sheet
      overlay
      title={title}
      onClose={onClose}
      footer={
        <HStack gap="sm" wrap>
          <Button label={cancelLabel} variant="neutral" grow onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            grow
            busy={busy}
            onPress={onConfirm}
          />
        </HStack>
      }
    >
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: space.xs, lineHeight: 24 } });
