import type { DeviceDetails, SignInReply } from '@focus/domain';

import { ApiError, OfflineError } from '../api/errors.ts';
import { saveAccount } from '../device-state.ts';
import type { Device } from '../device.ts';
import { clearStore } from '../store/clear-store.ts';

export async function requestSignInCode(device: Device, email: string): Promise<void> {
  await device.api.callSignedOut({ path: '/api/auth/code', body: { email } });
}

export function signInWithCode(device: Device, proof: { email: string; code: string }) {
  return signIn(device, '/api/auth/sign-in', proof);
}

/** The same person keeps their queued work. Anyone else starts on an empty device. */
async function signIn(device: Device, path: string, proof: object): Promise<void> {
  const { describeDevice, tokenStore } = device.adapters;
  const details: DeviceDetails = { ...describeDevice(), refreshTokenIn: tokenStore.refreshTokenIn };

  const { userId, email, deviceId } = await device.api.callForTokens<SignInReply>({
    path,
    body: { ...proof, device: details },
  });

  const earlier = device.state.getState().account;
  const isSamePerson = earlier?.userId === userId;
  if (earlier && !isSamePerson) await clearDevice(device);

  const isLoaded = isSamePerson && earlier.isLoaded;
  await saveAccount(device, { userId, email, deviceId, isLoaded, isExpired: false });
  device.sync.start();
}

/** Discards unsent changes, so warn first if there are any. */
export async function signOut(device: Device): Promise<void> {
  await device.sync.stop();

  try {
    await device.api.call({ path: '/api/auth/sign-out' });
  } catch (error) {
    // Signing out works offline too: the device forgets its tokens either way.
    if (!(error instanceof OfflineError || error instanceof ApiError)) throw error;
  }

  await clearDevice(device);
  await device.api.forgetTokens();
}

async function clearDevice(device: Device): Promise<void> {
  await device.sync.stop();
  await clearStore(device.store);
  device.state.setState({ account: null, connection: 'connecting' });
}
