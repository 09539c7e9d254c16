import type { AccountAccess, PasskeyCreationOptions } from '@focus/domain';

import type { Device } from '../device.ts';
import type { Authenticator } from './authenticator.ts';

/** Only the server knows the devices and passkeys. Each action here resolves to both lists anew. */
export function fetchAccountAccess({ api }: Device): Promise<AccountAccess> {
  return api.call({ method: 'GET', path: '/api/account/access' });
}

export function signOutOtherDevice({ api }: Device, deviceId: string): Promise<AccountAccess> {
  return api.call({ path: '/api/account/devices/sign-out', body: { deviceId } });
}

export async function addPasskey(device: Device, authenticator: Authenticator) {
  const passkey = await authenticator.create(
    await device.api.call<PasskeyCreationOptions>({ path: '/api/account/passkeys/options' }),
  );
  if (!passkey) return fetchAccountAccess(device);

  return device.api.call<AccountAccess>({ path: '/api/account/passkeys', body: passkey });
}

export function removePasskey({ api }: Device, passkeyId: string): Promise<AccountAccess> {
  return api.call({ path: '/api/account/passkeys/remove', body: { passkeyId } });
}
