import { isTimerControl, SECOND_MS, TIMER_ALARM_IDS, type TimerNotice } from '@focus/domain';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';

import {
  alarmNotification,
  CHANNELS,
  ONGOING_ID,
  ongoingNotification,
  OPEN_APP,
} from './android-notifications';
import type { TimerDisplay, TimerDisplayHandlers } from './types';

/** An ongoing notification from a foreground service. The system draws its countdown. */
export function createTimerDisplay(): TimerDisplay {
  let endServiceTask: (() => void) | undefined;
  let hasService = false;

  async function display(notice: TimerNotice) {
    try {
      await notifee.displayNotification(ongoingNotification(notice, true));
      hasService = true;
    } catch (error) {
      // From the background, Android starts a service only after a tap, an alarm or an urgent push.
      if (!/not allowed|StartNotAllowed/.test(String(error))) throw error;
      await notifee.displayNotification(ongoingNotification(notice, false));
    }
  }

  async function remove() {
    endServiceTask?.();
    // Stopping a service that is not running would start it for a moment.
    if (hasService) await notifee.stopForegroundService();
    hasService = false;
    await notifee.cancelDisplayedNotification(ONGOING_ID);
  }

  return {
    listen(handlers) {
      notifee.registerForegroundService(() => new Promise((resolve) => (endServiceTask = resolve)));
      notifee.onBackgroundEvent((event) => handleEvent(event, handlers));

      // The library's native side may not be there until the entry file has run to its end.
      const listening = Promise.resolve(handlers).then(listenInForeground);
      return () => void listening.then((stop) => stop());
    },

    async show(notice) {
      if (!notice) await remove();
      else if (await prepare()) await display(notice);
    },

    async setAlarms(alarms) {
      const nowMs = Date.now();
      await notifee.cancelTriggerNotifications([...TIMER_ALARM_IDS]);
      if (alarms.length === 0 || !(await prepare())) return;

      for (const alarm of alarms) {
        await notifee.createTriggerNotification(alarmNotification(alarm), {
          type: TriggerType.TIMESTAMP,
          // A time that has passed would throw.
          timestamp: Math.max(nowMs + alarm.inMs, Date.now() + SECOND_MS),
          // Only an alarm clock is on time in Doze.
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        });
      }
    },
  };
}

async function listenInForeground(handlers: TimerDisplayHandlers): Promise<() => void> {
  const stop = notifee.onForegroundEvent((event) => void handleEvent(event, handlers));

  const startedBy = await notifee.getInitialNotification();
  if (startedBy?.pressAction.id === OPEN_APP.id) handlers.onOpen();
  return stop;
}

/** Resolves to whether the app may notify. */
async function prepare(): Promise<boolean> {
  await notifee.createChannels(CHANNELS);
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

async function handleEvent({ type, detail }: Event, handlers: TimerDisplayHandlers): Promise<void> {
  const action = detail.pressAction?.id ?? '';
  const isAlarm = TIMER_ALARM_IDS.some((id) => id === detail.notification?.id);

  if (type === EventType.PRESS) handlers.onOpen();
  if (type === EventType.ACTION_PRESS && isTimerControl(action)) await handlers.onControl(action);
  if (type === EventType.DELIVERED && isAlarm) await handlers.onAlarm();
}
