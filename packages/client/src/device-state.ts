import { createStore, type StoreApi } from 'zustand/vanilla';

import { readValue, writeValue } from './store/device-values.ts';
import type { Store } from './store/store.ts';

export interface Account {
  userId: string;
  email: string;
  deviceId: string;
  /** False until the first sync has brought everything. */
  isLoaded: boolean;
  /** The server refused the refresh token. The device is read-only until a new sign-in. */
  isExpired: boolean;
}

export interface DeviceState {
  account: Account | null;
  connection: 'connecting' | 'online' | 'offline' | 'updateNeeded';
  /** How much of what the server has is on the device, as of the last pull. */
  pulledPercent: number;
  /** The changes still to go while a queue too long for one request is being sent, and else 0. */
  backlogCount: number;
}

export type DeviceStateStore = StoreApi<DeviceState>;

export async function loadDeviceState(store: Store): Promise<DeviceStateStore> {
  const account = (await readValue<Account>(store.db, 'account')) ?? null;
  return createStore<DeviceState>(() => ({
    account,
    connection: 'connecting',
    pulledPercent: 0,
    backlogCount: 0,
  }));
}

export async function saveAccount(
  parts: { store: Store; state: DeviceStateStore },
  account: Account,
) {
  await parts.store.write((tx) => writeValue(tx, 'account', account));
  parts.state.setState({ account });
}
