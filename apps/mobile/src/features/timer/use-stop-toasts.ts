import type { TimerView } from '@focus/client';
import { formatDuration, isFocusing, sessionOf, type Instant } from '@focus/domain';
import { useEffect } from 'react';

import { useDevice } from '../../data/app-context';
import { showToast } from '../../ui/toasts';

const TOO_SHORT = 'Under a minute, so nothing was logged';

/** Says what became of a focus that was cut short, from whichever button or device. */
export function useStopToasts(): void {
  const device = useDevice();

  useEffect(
    () =>
      device.timer.view.subscribe((after, before) => {
        const message = before && after && outcomeOf(before, after, device.now());
        if (message) showToast(message);
      }),
    [device],
  );
}

function outcomeOf(before: TimerView, after: TimerView, now: Instant): string | undefined {
  if (!isFocusing(before.state)) return undefined;

  if (after.log.run.id !== before.log.run.id) {
    const replaced = { ...before.log, nextStartedAt: after.log.run.startedAt };
    return sessionOf(replaced, now) ? undefined : TOO_SHORT;
  }
  if (after.state.status !== 'stopped') return undefined;

  const session = sessionOf(after.log, now);
  return session ? `${formatDuration(session.durationSec)} logged` : TOO_SHORT;
}
