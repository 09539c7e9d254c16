import type { PushRegistration } from '@focus/domain';

import type { Device } from '../device.ts';

/** Lets the server wake this phone when the timer changes on another device. */
export async function registerPushToken(device: Device, body: PushRegistration): Promise<void> {
  await device.api.call({ path: '/api/push/token', body });
}
