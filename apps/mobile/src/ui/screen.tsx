import { Stack } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HStack } from './layout';
import { READABLE_WIDTH, space, typeScale } from './tokens';
import { usePageTitle } from './use-page-title';

/** What the navigator around a screen adds to it. */
export const ScreenFrame = createContext<{ isAboveTabs: boolean; status?: ReactNode }>({
  isAboveTabs: false,
});

/** Room for a field's error and the footer's button between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface Props {
  title: string;
  /** For the first screen of a tab. Its content must scroll. */
  largeTitle?: boolean;
  headerActions?: ReactNode;
  /** The main action. It stays in reach of the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a `List` does. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  largeTitle = false,
  headerActions,
  footer,
  scroll = true,
  children,
}: Props) {
  const { isAboveTabs, status } = use(ScreenFrame);
  usePageTitle(title);

  const { left, right, bottom } = useSafeAreaInsets();
  const safeArea = { marginLeft: left, marginRight: right, marginBottom: isAboveTabs ? 0 : bottom };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={[styles.fill, safeArea]}>
      <Stack.Screen
        options={{
          title,
          ...(largeTitle && LARGE_TITLE),
          headerRight: headerActions
            ? () => <HStack style={styles.headerActions}>{headerActions}</HStack>
            : undefined,
        }}
      />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          contentInsetAdjustmentBehavior="automatic"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.readable, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {status}
      {footer ? <View style={[styles.readable, styles.footer]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** Only iOS has a title that shrinks as the content scrolls. */
const LARGE_TITLE =
  Platform.OS === 'ios'
    ? { headerLargeTitleEnabled: true, headerTransparent: true, headerStyle: {} }
    : {
        headerTitleStyle: {
          fontSize: typeScale.amount.fontSize,
          fontWeight: typeScale.largeTitle.fontWeight,
        },
      };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  content: { flexGrow: 1, gap: space.gutter, paddingTop: space.xs, paddingBottom: space.gutter },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  // Native headers bring their own margin.
  headerActions: { marginRight: Platform.OS === 'web' ? space.sm : 0 },
});
