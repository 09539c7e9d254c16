import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';

import type { Config } from '../config.ts';
import type { PushFailure, PushMessage, PushSender, PushTicket } from './push-sender.ts';

/** A phone that is away for longer catches up when the app is next opened. */
const TTL_SEC = 3600;

export function createExpoPushSender(config: Pick<Config, 'EXPO_ACCESS_TOKEN'>): PushSender {
  const expo = new Expo({ accessToken: config.EXPO_ACCESS_TOKEN });

  return {
    async send(messages) {
      const replies = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(toExpoMessage))) {
        replies.push(...(await expo.sendPushNotificationsAsync(chunk)));
      }

      // The replies come in the order of the messages.
      const tickets: PushTicket[] = [];
      const failures: PushFailure[] = [];
      for (const [index, { token }] of messages.entries()) {
        const reply = replies[index];
        if (reply?.status === 'ok') tickets.push({ id: reply.id, token });
        else failures.push(...failureIn(reply, token));
      }
      return { tickets, failures };
    },

    async readReceipts(tickets) {
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const ids of expo.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(ids));
      }
      return tickets.flatMap(({ id, token }) => failureIn(receipts[id], token));
    },
  };
}

function toExpoMessage({ token, platform, data }: PushMessage): ExpoPushMessage {
  // Android needs high priority to get through Doze. Apple refuses it for a silent push.
  const priority = platform === 'android' ? 'high' : 'normal';
  return { to: token, data, priority, contentAvailable: true, ttl: TTL_SEC };
}

function failureIn(reply: ExpoPushReceipt | undefined, token: string): PushFailure[] {
  if (reply?.status !== 'error') return [];

  const reason = reply.details?.error ?? 'Unknown';
  return [{ token, reason, isTokenDead: reason === 'DeviceNotRegistered' }];
}
