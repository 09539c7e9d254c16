import { ApiError, OfflineError } from '../api/errors.ts';
import type { Device } from '../device.ts';
import { clearStore } from '../store/clear-store.ts';

/** Discards unsent changes, so warn first if there are any. */
export async function signOut(device: Device): Promise<void> {
  await device.sync.stop();

  try {
    await device.api.call({ path: '/api/auth/sign-out' });
  } catch (error) {
    // Signing out works offline too: the device forgets its tokens either way.
    if (!(error instanceof OfflineError || error instanceof ApiError)) throw error;
  }

  await device.api.forgetTokens();
  await clearDevice(device);
}

/** Call this with sync stopped. */
export async function clearDevice(device: Device): Promise<void> {
  await clearStore(device.store);
  device.state.setState({ account: null, connection: 'connecting' });
}
