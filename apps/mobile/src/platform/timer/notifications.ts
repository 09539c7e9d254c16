import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTime,
} from './types';

const CHANNEL_ID = 'alerts';

export function createNotifications(): Notifications {
  // Without a handler, nothing shows while the app is in front.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    worksWhenClosed: true,
    permission,
    async askPermission() {
      if ((await permission()) === 'undetermined') {
        await createChannel();
        await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      }
      return permission();
    },
    openSettings: () => Linking.openSettings(),
    canBeExact: async () => (await Expo.getExactAlarmPermissionsAsync()).granted,
    askToBeExact: async () => void (await Expo.requestExactAlarmPermissionsAsync()),

    show: (notification) => post(notification, { channelId: CHANNEL_ID }),
    schedule: (notification, time) => post(notification, triggerAt(time)),
    scheduledIds: async () =>
      (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
    onOpen,
  };
}

async function permission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Expo.getPermissionsAsync();
  if (granted) return 'granted';
  // The status is no guide: Android calls notifications denied before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android asks for permission only once the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Prompts and teammates',
    importance: Expo.AndroidImportance.HIGH,
  });
}

async function post(
  { id, title, body, url }: LocalNotification,
  trigger: Expo.NotificationTriggerInput,
): Promise<void> {
  if ((await permission()) !== 'granted') return;

  await createChannel();
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger,
  });
}

function triggerAt(time: NotificationTime): Expo.NotificationTriggerInput {
  const { DATE, WEEKLY } = Expo.SchedulableTriggerInputTypes;
  if ('at' in time) return { type: DATE, date: new Date(time.at), channelId: CHANNEL_ID };

  // The library counts Sunday as 1.
  return { type: WEEKLY, ...time, weekday: time.weekday + 1, channelId: CHANNEL_ID };
}

function onOpen(listener: (url: string) => void): () => void {
  function open(response: Expo.NotificationResponse | null) {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;

    Expo.clearLastNotificationResponse();
    listener(url);
  }

  open(Expo.getLastNotificationResponse());
  const subscription = Expo.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
