import { Stack, useIsFocused, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadInView } from '../data/in-view';
import { SyncBadge } from '../features/sync/sync-badge';
import { TimerBar } from '../features/timer/timer-bar';
import { ScreenFrame } from '../ui/screen';
import { useColors } from '../ui/theme';
import { useStackOptions } from './navigation-theme';

const FRAME = { isAboveTabs: true, status: <SyncBadge /> };

/** Puts a tab's first screen under any other that a link opens. */
export const tabSettings = { anchor: 'index' };

/** One tab's stack of screens, with the timer bar below them. */
export function TabStack() {
  const stackOptions = useStackOptions();
  const backgroundColor = useColors().background;

  // Only on iOS does a tab's content reach under the tab bar, which its safe area then includes.
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Platform.OS === 'ios' ? bottom : 0;

  // Native tabs all render at start-up. Waiting for the first visit keeps the start quick.
  const isFocused = useIsFocused();
  const [wasVisited, setWasVisited] = useState(isFocused);
  if (isFocused && !wasVisited) setWasVisited(true);

  // Under a pushed screen a tab has no focus, but a swipe back reveals it before it gets that again.
  const { name } = useRoute();
  const isSelected = useNavigationState((tabs) => tabs.routes[tabs.index]?.name === name);

  return (
    <View aria-hidden={!isFocused} style={{ flex: 1, paddingBottom, backgroundColor }}>
      <ScreenFrame value={FRAME}>
        <ReadInView isInView={isSelected}>
          {wasVisited && <Stack screenOptions={stackOptions} />}
        </ReadInView>
      </ScreenFrame>
      {isFocused && <TimerBar />}
    </View>
  );
}
