import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';

import { useAdapters, useDevice } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import type { NotificationPermission } from '../../platform/timer/types';
import { Banner } from '../../ui/banner';

/** Says what is lost without notifications or exact alarms, and leads to where they are allowed. */
export function NotificationBanner({
  whenOff,
  whenInexact,
}: {
  whenOff: string;
  whenInexact: string;
}) {
  const device = useDevice();
  const { notifications } = useAdapters().timer;
  const [allowed, setAllowed] = useState<[NotificationPermission, boolean]>(['granted', true]);
  const [permission, canBeExact] = allowed;

  useEffect(() => {
    function read() {
      Promise.all([notifications.permission(), notifications.canBeExact()]).then(
        setAllowed,
        device.adapters.reportError,
      );
    }
    read();
    return device.onWake(read);
  }, [device, notifications]);

  const allow = useAction(async (_device, ask: () => Promise<unknown>) => {
    await ask();
    await device.wake();
  });

  if (permission !== 'granted') {
    const ask = permission === 'denied' ? notifications.openSettings : notifications.askPermission;
    return (
      <Banner
        icon={BellOff}
        message={whenOff}
        action={ask ? { label: 'Turn on', onPress: () => allow(ask) } : undefined}
      />
    );
  }
  if (canBeExact) return null;

  return (
    <Banner
      message={whenInexact}
      action={{ label: 'Allow', onPress: () => allow(notifications.askToBeExact) }}
    />
  );
}
