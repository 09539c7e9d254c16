import { TIMER_ALARM_IDS, toInstant, type TimerAlarm } from '@focus/domain';

import type { Notifications } from './types';

/** iOS takes the time in whole seconds, and refuses one that is not ahead. */
const SOONEST_MS = 2000;

/** Phase ends as ordinary scheduled notifications, where the system has no alarm clock for apps. */
export async function scheduleAlarms(notifications: Notifications, alarms: TimerAlarm[]) {
  const nowMs = Date.now();

  for (const id of TIMER_ALARM_IDS) await notifications.cancel(id);
  for (const { inMs, ...alarm } of alarms) {
    const at = toInstant(nowMs + Math.max(inMs, SOONEST_MS));
    await notifications.schedule({ ...alarm, url: '/timer' }, { at });
  }
}
