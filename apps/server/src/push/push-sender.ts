export interface PushMessage {
  token: string;
  data: Record<string, unknown>;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<void>;
}
