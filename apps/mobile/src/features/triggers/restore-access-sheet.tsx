import { setTriggerEnabled, type HealthTrigger } from '@focus/client';
import { HEALTH_DATA_TYPES } from '@focus/domain';
import { useState } from 'react';

import { useAction } from '../../data/use-action';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { HEALTH_DATA_NAMES } from './health-data-names';
import { PermissionSheet } from './permission-sheet';
import { useHealthStore } from './use-health-store';

/** Asks for access again. Where the system will not ask, or the answer is no, it leads to settings. */
export function RestoreAccessSheet({
  trigger,
  canAsk,
  onClose,
}: {
  trigger: HealthTrigger;
  canAsk: boolean;
  onClose: () => void;
}) {
  const health = useHealthStore();
  const dataType = HEALTH_DATA_TYPES[trigger.condition.type];
  const [isAsking, setIsAsking] = useState(canAsk);

  const takeAnswer = useAction(async (device, isGranted: boolean) => {
    if (!isGranted) return setIsAsking(false);

    await setTriggerEnabled(device, trigger.id, true);
    onClose();
  });

  const openSettings = useAction(async () => {
    await health?.openSettings();
    onClose();
  });

  if (!health) return null;
  if (isAsking) {
    return (
      <PermissionSheet
        health={health}
        dataType={dataType}
        onAnswer={takeAnswer}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmSheet
      title="Health access needed"
      message={`The app cannot see your ${HEALTH_DATA_NAMES[dataType]}. Either access is off, or nothing has been recorded yet. ${health.settingsDirections}`}
      confirmLabel={`Open ${health.name}`}
      cancelLabel="Not now"
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
