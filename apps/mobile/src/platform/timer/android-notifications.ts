import { TIMER_CONTROL_LABELS, type TimerAlarm, type TimerNotice } from '@focus/domain';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';

import { palettes } from '../../ui/tokens';

export const ONGOING_ID = 'timer';

/** Of default importance, since the lock screen can hide anything lower. It has no sound. */
const ONGOING_CHANNEL: AndroidChannel = {
  id: 'timer',
  name: 'Running timer',
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  badge: false,
};
const ALARM_CHANNEL: AndroidChannel = {
  id: 'timer-alarms',
  name: 'End of a focus or break',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
export const CHANNELS = [ONGOING_CHANNEL, ALARM_CHANNEL];

/** The icon is the one that expo-notifications' config plugin draws. */
const LOOK = { smallIcon: 'notification_icon', color: palettes.light.accent };
export const OPEN_APP = { id: 'default', launchActivity: 'default' };

export function ongoingNotification(
  notice: TimerNotice,
  asForegroundService: boolean,
): Notification {
  const { title, subtitle, countsDown, remainingMs, elapsedMs } = notice;

  return {
    id: ONGOING_ID,
    title: escapeHtml(title),
    body: subtitle,
    android: {
      ...LOOK,
      ...(notice.isBreak && { color: palettes.light.break }),
      channelId: ONGOING_CHANNEL.id,
      asForegroundService,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      showChronometer: !notice.isPaused,
      chronometerDirection: countsDown ? 'down' : 'up',
      timestamp: Date.now() + (countsDown ? remainingMs : -elapsedMs),
      pressAction: OPEN_APP,
      actions: notice.controls.map((id) => ({
        title: TIMER_CONTROL_LABELS[id],
        pressAction: { id },
      })),
    },
  };
}

export function alarmNotification({ id, title, body }: TimerAlarm): Notification {
  return {
    id,
    title,
    body: escapeHtml(body),
    android: {
      ...LOOK,
      channelId: ALARM_CHANNEL.id,
      category: AndroidCategory.ALARM,
      pressAction: OPEN_APP,
    },
  };
}

/** The library reads a title and a body as HTML. */
const escapeHtml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
