import { Redirect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useDevice, useDeviceState } from '../../data/app-context';
import { EmptyState } from '../../ui/empty-state';
import { ProgressRing } from '../../ui/progress-ring';

/** Stands between signing in and the first complete copy of the person's data. */
export function FirstSync() {
  const { sync } = useDevice();
  const isOffline = useDeviceState((state) => state.connection === 'offline');
  const isExpired = useDeviceState((state) => state.account?.isExpired);
  const percent = useDeviceState((state) => state.pulledPercent);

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
      picture={<ProgressRing label="Download" percent={percent} />}
      title="Getting your work"
      message="This happens once on each device."
    />
  );
}
