import { ApiError, OfflineError, registerPushToken, type Device } from '@focus/client';

import type { Push } from '../../platform/timer/types';

/**
 * Gives the server this phone's push token, once for each start and sign-in. After a failure it
 * tries again the next time that the device comes online. Returns the function that stops it.
 */
export function keepPushRegistered(device: Device, push: Push): () => void {
  let registeredDeviceId: string | undefined;

  async function register() {
    const { account, connection } = device.state.getState();
    if (!account || connection !== 'online' || account.deviceId === registeredDeviceId) return;

    const registration = await push.register();
    if (!registration) return;
    await registerPushToken(device, registration);
    registeredDeviceId = account.deviceId;
  }

  function tryToRegister() {
    register().catch((error: unknown) => {
      const isExpected = error instanceof OfflineError || error instanceof ApiError;
      if (!isExpected) device.adapters.reportError(error);
    });
  }

  tryToRegister();
  return device.state.subscribe(tryToRegister);
}
