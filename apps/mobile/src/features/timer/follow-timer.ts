import type { Device } from '@focus/client';
import { timerAlarmsOf, timerNoticeOf } from '@focus/domain';

import type { TimerAdapters } from '../../platform/timer/types';

/** Shows each change of the run outside the app, and keeps its alarms set. */
export function followTimer(device: Device, { display, notifications }: TimerAdapters) {
  const { reportError } = device.adapters;
  const currentLog = () => device.timer.view.getState()?.log;

  let lastUpdate = Promise.resolve();
  let alarmsSetFor: string | undefined;

  function showNotice() {
    const log = currentLog();
    return display.show(log ? timerNoticeOf(log, device.now()) : null);
  }

  /** Not for a mere change of phase: that would cancel the very alarm that is about to sound. */
  async function setAlarms() {
    const allowed = [await notifications.permission(), await notifications.canBeExact()];
    const log = currentLog();
    const cause = JSON.stringify([log?.run.id, log?.actions, allowed]);
    if (cause === alarmsSetFor) return;

    await display.setAlarms(log ? timerAlarmsOf(log, device.now()) : []);
    alarmsSetFor = cause;
  }

  /** Updates take turns, so that a slow one never lands on top of a newer one. */
  function update() {
    lastUpdate = lastUpdate.then(showNotice).catch(reportError).then(setAlarms).catch(reportError);
  }

  const unsubscribe = device.timer.view.subscribe(update);
  update();

  return {
    caughtUp: () => lastUpdate,
    stop() {
      unsubscribe();
      return lastUpdate;
    },
  };
}
