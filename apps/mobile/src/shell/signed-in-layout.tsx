import { profile } from '@focus/client';
import { Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { useDeviceState } from '../data/app-context';
import { useQuery } from '../data/use-query';
import { FirstSync } from '../features/sync/first-sync';
import { SyncBadge } from '../features/sync/sync-badge';
import { useRefusalToasts } from '../features/sync/use-refusal-toasts';
import { TimerHost } from '../features/timer/timer-host';
import { IconButton } from '../ui/button';
import { FullPage } from '../ui/full-page';
import { goBack } from '../ui/go-back';
import { ScreenFrame } from '../ui/screen';
import { useStackOptions } from './navigation-theme';

const FRAME = { isAboveTabs: false, status: <SyncBadge /> };

/** Routes in the `(modal)` folder rise over the tabs. The others are pushed. */
const MODAL = {
  presentation: 'modal',
  headerBackVisible: false,
  headerLeft: () => <IconButton label="Close" icon={X} onPress={goBack} />,
} as const;

export function SignedInLayout() {
  const isLoaded = useDeviceState(({ account }) => account?.isLoaded);
  const user = useQuery(profile());
  const stackOptions = useStackOptions();
  useRefusalToasts();

  if (!isLoaded || !user) return <FullPage>{isLoaded === false && <FirstSync />}</FullPage>;

  return (
    <ScreenFrame value={FRAME}>
      <Stack
        screenOptions={({ route }) => ({
          ...stackOptions,
          ...(route.name.startsWith('(modal)') && MODAL),
        })}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen
          name="timer"
          options={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}
        />
      </Stack>
      <TimerHost />
    </ScreenFrame>
  );
}
