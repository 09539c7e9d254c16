import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../ui/icon';
import { useColors, useIsWide } from '../ui/theme';
import { TABS } from './tab-list';

/** A tab bar in a narrow window, and a sidebar in a wide one. */
export function DrawnTabs() {
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // Beside a sidebar, no tab bar keeps the content clear of the system's own.
        sceneStyle: { paddingBottom: isWide ? bottom : 0 },
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.accent,
        tabBarActiveBackgroundColor: isWide ? colors.accentSoft : undefined,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: {
          backgroundColor: colors.surface,
          ...(isWide ? { minWidth: 200 } : { minHeight: 56 }),
        },
        tabBarLabelStyle: isWide ? undefined : { fontSize: 11, lineHeight: 14 },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={24} color={focused ? 'accent' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
