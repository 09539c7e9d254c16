import { NativeTabs } from 'expo-router/native-tabs';
import { Dimensions, Platform } from 'react-native';

import { useColors } from '../ui/theme';
import { DrawnTabs } from './drawn-tabs';
import { TABS } from './tab-list';

/** Android's own measure of a tablet: the shorter side of the screen, in points. */
const TABLET_SIDE = 600;

/** On an iPad the system's tab bar becomes a sidebar. Android's cannot, so a tablet's is drawn. */
function isAndroidTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) >= TABLET_SIDE;
}

export const TabsLayout = isAndroidTablet() ? DrawnTabs : SystemTabs;

function SystemTabs() {
  const colors = useColors();

  return (
    <NativeTabs
      sidebarAdaptable
      labelVisibilityMode="labeled"
      tintColor={colors.accent}
      backgroundColor={colors.surface}
      indicatorColor={colors.accentSoft}
      iconColor={{ default: colors.textMuted, selected: colors.accent }}
      labelStyle={{ default: { color: colors.textMuted }, selected: { color: colors.accent } }}
    >
      {TABS.map(({ name, title, picture }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon src={picture} renderingMode="template" />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
