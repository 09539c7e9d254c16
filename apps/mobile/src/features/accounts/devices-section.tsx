import { signOutOtherDevice } from '@focus/client';
import type { SignedInDevice } from '@focus/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';

import { useDeviceState } from '../../data/app-context';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { RowGroup, Section } from '../../ui/panel';
import { IconTile, Row } from '../../ui/row';
import { useAccessAction } from './use-account-access';
import { useDayLabel } from './use-day-label';

export function DevicesSection({ devices }: { devices: SignedInDevice[] }) {
  const deviceId = useDeviceState((state) => state.account?.deviceId);
  const thisDevice = devices.find(({ id }) => id === deviceId);

  return (
    <Section title="Signed-in devices">
      <RowGroup>
        {thisDevice && (
          <Row
            title={thisDevice.name}
            subtitle="This device"
            leading={<IconTile glyph={MonitorSmartphone} />}
          />
        )}
        {devices
          .filter((device) => device !== thisDevice)
          .map((device) => (
            <OtherDeviceRow key={device.id} device={device} />
          ))}
      </RowGroup>
    </Section>
  );
}

function OtherDeviceRow({ device }: { device: SignedInDevice }) {
  const dayLabel = useDayLabel();
  const signOut = useAccessAction(signOutOtherDevice);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Row
        title={device.name}
        subtitle={`Signed in ${dayLabel(device.signedInAt)} · Seen ${dayLabel(device.lastSeenAt)}`}
        leading={<IconTile glyph={MonitorSmartphone} />}
        trailing={
          <IconButton
            label={`Sign out ${device.name}`}
            icon={LogOut}
            color="textSecondary"
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title={`Sign out ${device.name}?`}
          message="It stops syncing at once. What it has already downloaded stays readable on it, and its unsent work goes up if you sign in there again."
          confirmLabel="Sign out device"
          destructive
          busy={signOut.isBusy}
          onConfirm={() => signOut.run(device.id).then(() => setIsAsking(false))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
