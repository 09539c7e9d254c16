import { hasStatus, signOutOtherDevice } from '../../src/index.ts';
import { accountOf, goOnline } from '../test-device.ts';

/** Leaves the device read-only. Resolves to the person's other device, which signed it out. */
export async function signOutFromAfar(world, device) {
  const other = await world.anotherDeviceOf(device);
  await signOutOtherDevice(other, accountOf(device).deviceId);

  await goOnline(device).catch((error) => {
    if (!hasStatus(error, 401)) throw error;
  });
  return other;
}
