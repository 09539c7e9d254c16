import { Id, NewPasskey, PasskeyId, type, type AccountAccess } from '@focus/domain';

import type { App } from '../http/create-http-app.ts';
import type { Services } from '../services.ts';
import { authenticate } from './authenticate.ts';
import { listDevices, signOutDevice } from './devices.ts';
import { addPasskey, listPasskeys, passkeyCreationOptions, removePasskey } from './passkeys.ts';

const DeviceChoice = type({ deviceId: Id });
const PasskeyChoice = type({ passkeyId: PasskeyId });

/** The person's devices and passkeys. Each change answers with both lists as they then stand. */
export function accessRoutes(app: App, services: Services): void {
  const accessOf = async (userId: string): Promise<AccountAccess> => ({
    devices: await listDevices(services.db, userId),
    passkeys: await listPasskeys(services.db, userId),
  });

  app.get('/api/account/access', async (request) => {
    const { userId } = await authenticate(services, request);
    return accessOf(userId);
  });

  app.post('/api/account/devices/sign-out', { schema: { body: DeviceChoice } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await signOutDevice(services, { userId, deviceId: request.body.deviceId });
    return accessOf(userId);
  });

  app.post('/api/account/passkeys/options', async (request) => {
    const { userId } = await authenticate(services, request);
    return passkeyCreationOptions(services, userId);
  });

  app.post('/api/account/passkeys', { schema: { body: NewPasskey } }, async (request) => {
    const caller = await authenticate(services, request);
    await addPasskey(services, caller, request.body);
    return accessOf(caller.userId);
  });

  app.post('/api/account/passkeys/remove', { schema: { body: PasskeyChoice } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await removePasskey(services.db, userId, request.body.passkeyId);
    return accessOf(userId);
  });
}
