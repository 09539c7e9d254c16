import type { PushRegistration } from '@focus/domain';

export interface PushServerTables {
  device_tokens: PushRegistration & { deviceId: string };
}
