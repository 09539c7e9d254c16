import { MINUTE_MS, type DeleteAccountRequest, type LostBoard } from '@focus/domain';

import type { Device } from '../device.ts';
import { stopTimer } from '../timer/timer-actions.ts';
import { clearDevice } from './sign-out.ts';

/** The server goes through years of work before it answers. */
const timeoutMs = 2 * MINUTE_MS;

/** A ZIP file. It syncs first, so that this device's unsent work is in it. */
export async function exportAccount(device: Device): Promise<Uint8Array> {
  await device.sync.now();
  return device.api.download({ path: '/api/account/export', timeoutMs });
}

/** The boards that other people would lose if this account were deleted. */
export function fetchLostBoards(device: Device): Promise<LostBoard[]> {
  return device.api.call({ method: 'GET', path: '/api/account/lost-boards' });
}

export async function deleteAccount(device: Device, body: DeleteAccountRequest): Promise<void> {
  // Time in other people's businesses outlives the account, so it must get there first.
  await device.sync.now();
  await stopTimer(device);
  await device.sync.now();

  await device.api.call({ path: '/api/account/delete', body, timeoutMs });

  await device.sync.stop();
  await device.api.forgetTokens();
  await clearDevice(device);
}
