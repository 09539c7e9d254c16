export interface PushServerTables {
  device_tokens: { deviceId: string; token: string };
}
