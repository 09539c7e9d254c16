import { SECOND_MS } from '@focus/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';

import { Button } from './button';
import { Icon } from './icon';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** A toast stays for seconds, so it must leave Back and the header's actions in reach. */
const HEADER_HEIGHT = 56;

/** The open sheets that draw toasts, from back to front. Only the one in front does. */
const sheetIds = createStore<string[]>(() => []);

export function Toasts({ sheetId }: { sheetId?: string }) {
  const isInFront = useStore(sheetIds, (ids) => ids.at(-1) === sheetId);
  const offset = useSafeAreaInsets().top + HEADER_HEIGHT;
  const Overlay = Platform.OS === 'ios' ? ToastOverlay : undefined;

  return (
    isInFront && <Toaster position="top-center" offset={offset} ToasterOverlayWrapper={Overlay} />
  );
}

/** On Android a sheet is a window of its own, which covers the app's toasts. */
export function SheetToasts() {
  const sheetId = useId();

  useLayoutEffect(() => {
    sheetIds.setState((ids) => [...ids, sheetId], true);
    return () => sheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [sheetId]);

  return <Toasts sheetId={sheetId} />;
}

/** The library's own overlay hides the rest of the app from VoiceOver while a toast shows. */
function ToastOverlay({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function showToast(message: string): void {
  show({ message }, 4);
}

export function showError(message: string, detail?: string): void {
  show({ message, detail, leading: <Icon glyph={CircleAlert} color="danger" /> }, 6);
}

/** A newer toast with the same message takes this one's place, so Undo is for the latest act. */
export function showUndoToast(message: string, undo: () => unknown): void {
  function onPress() {
    toast.dismiss(message);
    undo();
  }

  show({ message, trailing: <Button label="Undo" variant="soft" small onPress={onPress} /> }, 8);
}

interface Content {
  message: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function show(content: Content, durationSec: number): void {
  // The id keeps a run of equal messages to one toast.
  toast.custom(<Toast {...content} />, { id: content.message, duration: durationSec * SECOND_MS });
  AccessibilityInfo.announceForAccessibility([content.message, content.detail].join(' '));
}

function Toast({ message, detail, leading, trailing }: Content) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <HStack role="status" gap="md" style={styles.toast}>
        {leading}
        <VStack grow>
          <Text variant="callout" weight="semibold">
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="callout" color="textSecondary">
              {detail}
            </Text>
          )}
        </VStack>
        {trailing}
      </HStack>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.gutter },
  toast: {
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px -8px ${colors.scrim}`,
  },
}));
