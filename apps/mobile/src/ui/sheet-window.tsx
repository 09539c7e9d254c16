import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { SheetToasts } from './toasts';

const InOverlay = createContext(false);

export interface SheetWindowProps {
  title: string;
  /** Called for a tap outside, a swipe down, the close button and Android's back button. */
  onClose: () => void;
  /**
   * For a question that can come up over anything, or whose answer also closes what lies under it.
   * iOS presents or dismisses one modal at a time and drops a second request, so there it is laid
   * over the window instead. It then covers the system's pickers and paste menu too.
   */
  overlay?: boolean;
  children?: ReactNode;
}

/** Puts a sheet above the whole app. */
export function SheetWindow({ title, onClose, overlay = false, children }: SheetWindowProps) {
  const isOverlay = (use(InOverlay) || overlay) && Platform.OS === 'ios';

  // It has a safe area of its own, since a tab's includes the tab bar.
  const content = (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <InOverlay value={isOverlay}>{children}</InOverlay>
        {Platform.OS === 'android' && <SheetToasts />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  if (isOverlay) return <FullWindowOverlay>{content}</FullWindowOverlay>;

  // The system does not animate it, so that iOS can show the next sheet as this one goes.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
