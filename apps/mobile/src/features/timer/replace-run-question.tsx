import { formatDuration, isFocusing, sessionOf } from '@focus/domain';
import { useStore } from 'zustand';

import { useDevice } from '../../data/app-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { timerUi } from './timer-ui';

export function ReplaceRunQuestion() {
  const device = useDevice();
  const replacing = useStore(timerUi, (ui) => ui.replacing);
  if (!replacing) return null;

  const { timer, answer } = replacing;
  const now = device.now();
  const session = sessionOf({ ...timer.log, nextStartedAt: now }, now);
  const doing = isFocusing(timer.state) ? 'You are timing' : 'You are on a break from';
  const outcome = session
    ? `Its ${formatDuration(session.durationSec)} will be on your timesheet.`
    : 'It has run for under a minute, so nothing will be logged.';

  return (
    <ConfirmSheet
      title="Stop the current timer?"
      message={`${doing} “${timer.log.run.task}”. ${outcome}`}
      confirmLabel="Stop and start"
      cancelLabel="Keep it"
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    />
  );
}
