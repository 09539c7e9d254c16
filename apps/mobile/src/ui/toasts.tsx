import { SECOND_MS } from '@focus/domain';
import { AccessibilityInfo } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { Button } from './button';
import { useColors, useScheme } from './theme';

export function Toasts() {
  const colors = useColors();

  return (
    <Toaster
      theme={useScheme()}
      position="top-center"
      toastOptions={{
        style: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.divider },
        titleStyle: { color: colors.text },
        descriptionStyle: { color: colors.textSecondary },
      }}
    />
  );
}

export function showToast(message: string): void {
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(message: string, detail?: string): void {
  // The id keeps a run of equal failures to one toast.
  toast.error(message, { id: message, description: detail, duration: 6 * SECOND_MS });
  AccessibilityInfo.announceForAccessibility([message, detail].join(' '));
}

export function showUndoToast(message: string, undo: () => unknown): void {
  function onPress() {
    toast.dismiss(id);
    undo();
  }

  const id = toast(message, {
    duration: 8 * SECOND_MS,
    action: <Button label="Undo" variant="soft" small onPress={onPress} />,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
