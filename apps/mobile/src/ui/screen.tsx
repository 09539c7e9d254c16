import { Stack } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HStack } from './layout';
import { FixedBody, ScrollingBody } from './screen-body';
import { space, typeScale } from './tokens';
import { usePageTitle } from './use-page-title';

/** What the navigator around a screen adds to it. */
export const ScreenFrame = createContext<{ isAboveTabs: boolean; status?: ReactNode }>({
  isAboveTabs: false,
});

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
  const Body = scroll ? ScrollingBody : FixedBody;
  usePageTitle(title);

  const { left, right, bottom } = useSafeAreaInsets();
  const safeArea = { marginLeft: left, marginRight: right, marginBottom: isAboveTabs ? 0 : bottom };

  return (
    <View style={[styles.fill, safeArea]}>
      <Stack.Screen
        options={{
          title,
          ...(largeTitle && LARGE_TITLE),
          headerRight: headerActions
            ? () => <HStack style={styles.headerActions}>{headerActions}</HStack>
            : undefined,
        }}
      />
      <Body isAboveTabs={isAboveTabs} status={status} footer={footer}>
        {children}
      </Body>
    </View>
  );
}

/** From iOS 26 the system blurs what scrolls under a header, and a background hides a large title. */
const HAS_GLASS_HEADERS = parseInt(String(Platform.Version), 10) >= 26;

/** Only iOS has a title that shrinks as the content scrolls. */
const LARGE_TITLE =
  Platform.OS === 'ios'
    ? {
        headerLargeTitleEnabled: true,
        headerTransparent: true,
        ...(HAS_GLASS_HEADERS && { headerStyle: {} }),
      }
    : {
        headerTitleStyle: {
          fontSize: typeScale.amount.fontSize,
          fontWeight: typeScale.largeTitle.fontWeight,
        },
      };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Native headers bring their own margin.
  headerActions: { marginRight: Platform.OS === 'web' ? space.sm : 0 },
});
