import { changeCount } from '@focus/client';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useDeviceState } from '../../data/app-context';
import { useQuery } from '../../data/use-query';
import { Tag } from '../../ui/tag';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Shows nothing while sync is healthy and keeps up. */
export function SyncBadge() {
  const connection = useDeviceState((state) => state.connection);
  const isExpired = useDeviceState((state) => state.account?.isExpired);
  const backlogCount = useDeviceState((state) => state.backlogCount);

  if (isExpired) {
    return (
      <Touchable onPress={() => router.push('/sign-in')} style={[styles.badge, styles.button]}>
        <Tag pill tone="danger" icon={TriangleAlert} label="Read-only · Sign in again" />
      </Touchable>
    );
  }
  if (backlogCount > 0) {
    return (
      <View style={styles.badge}>
        <Tag pill icon={CloudUpload} label={`Sending · ${backlogCount} left`} />
      </View>
    );
  }
  if (connection === 'offline') return <QueueBadge problem="Offline" />;
  if (connection === 'updateNeeded') return <QueueBadge problem="Update the app" />;
  return null;
}

function QueueBadge({ problem }: { problem: string }) {
  const unsentCount = useQuery(changeCount('unsent'));

  return (
    <View role="status" aria-live="polite" style={styles.badge}>
      <Tag
        pill
        tone="warning"
        icon={CloudOff}
        label={unsentCount ? `${problem} · ${unsentCount} queued` : problem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', justifyContent: 'center', paddingVertical: space.xs },
  button: { minHeight: TOUCH_TARGET },
});
