import type { PushMessage, PushSender } from '../src/push/push-sender.ts';

/** Keeps messages in place of sending them. */
export function createRecordingPushSender(): PushSender & { sent: PushMessage[] } {
  const sent: PushMessage[] = [];

  return {
    sent,
    send(messages) {
      sent.push(...messages);
      return Promise.resolve({ tickets: [], failures: [] });
    },
    readReceipts: () => Promise.resolve([]),
  };
}
