import type { Device } from '../device.ts';

/** Waits for a round of sync, and never fails: sync reports its faults and tries again by itself. */
export async function tryToSync(device: Device): Promise<void> {
  await Promise.allSettled([device.sync.now()]);
}
