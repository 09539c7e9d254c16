import { Redirect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';

import { useDevice, useDeviceState } from '../../data/app-context';
import { EmptyState } from '../../ui/empty-state';
import { useColors } from '../../ui/theme';

/** Stands between signing in and the first complete copy of the person's data. */
export function FirstSync() {
  const { sync } = useDevice();
  const isOffline = useDeviceState((state) => state.connection === 'offline');
  const isExpired = useDeviceState((state) => state.account?.isExpired);
  const colors = useColors();

  if (isExpired) return <Redirect href="/sign-in" />;

  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Waiting for a connection"
        message="Your work has to download once. After that, the app works offline."
        action={{ label: 'Try again', onPress: sync.soon }}
      />
    );
  }

  return (
    <EmptyState
      picture={<ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
      title="Getting your work"
      message="This happens once on each device."
    />
  );
}
