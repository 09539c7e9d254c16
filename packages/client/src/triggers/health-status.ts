import type { Device } from '../device.ts';
import { readValue, writeValue } from '../store/device-values.ts';
import { query } from '../store/query.ts';

/** A permission that the app can ask for, or one that only the system's settings can give. */
export type HealthNeed = 'permission' | 'settings';

/** What the last check learned about this device. It is never synced. */
export interface HealthStatus {
  hasStore: boolean;
  /** By trigger id. */
  needs: Record<string, HealthNeed | undefined>;
}

export const NO_HEALTH_STORE: HealthStatus = { hasStore: false, needs: {} };

export const healthStatus = () =>
  query({
    key: ['healthStatus'],
    watch: { device_values: true },
    read: async ({ db }) => (await readValue<HealthStatus>(db, 'healthStatus')) ?? NO_HEALTH_STORE,
  });

export async function saveHealthStatus(device: Device, status: HealthStatus): Promise<void> {
  const saved = await device.read(healthStatus());
  if (JSON.stringify(saved) === JSON.stringify(status)) return;

  await device.store.write((tx) => writeValue(tx, 'healthStatus', status));
}
