import { Expo } from 'expo-server-sdk';

import type { Config } from '../config.ts';
import type { PushSender } from './push-sender.ts';

export function createExpoPushSender(config: Pick<Config, 'EXPO_ACCESS_TOKEN'>): PushSender {
  const expo = new Expo({ accessToken: config.EXPO_ACCESS_TOKEN });

  return {
    async send(messages) {
      const pushes = messages.map(({ token, data }) => ({ to: token, data }));
      for (const chunk of expo.chunkPushNotifications(pushes)) {
        await expo.sendPushNotificationsAsync(chunk);
      }
    },
  };
}
