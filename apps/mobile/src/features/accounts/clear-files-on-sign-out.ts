import type { Device } from '@focus/client';

import type { AccountAdapters } from '../../platform/accounts/types';

/** Covers signing out, deletion and another person's sign-in. Returns the function that stops it. */
export function clearFilesOnSignOut(device: Device, { clearCachedFiles }: AccountAdapters) {
  return device.state.subscribe(({ account }, before) => {
    if (account || !before.account) return;

    try {
      clearCachedFiles();
    } catch (error) {
      device.adapters.reportError(error);
    }
  });
}
