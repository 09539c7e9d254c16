import type { PushRegistration } from '@focus/domain';

/** It shows nothing, and only wakes the app. */
export interface PushMessage extends PushRegistration {
  data: Record<string, unknown>;
}

/** Names a message that the service has taken, and has yet to deliver. */
export interface PushTicket {
  id: string;
  token: string;
}

export interface PushFailure {
  token: string;
  reason: string;
  /** The app has been uninstalled, and the service wants no more sent to it. */
  isTokenDead: boolean;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<{ tickets: PushTicket[]; failures: PushFailure[] }>;
  readReceipts(tickets: PushTicket[]): Promise<PushFailure[]>;
}
