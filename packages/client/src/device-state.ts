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
}

export type DeviceStateStore = StoreApi<DeviceState>;

export async function loadDeviceState(store: Store): Promise<DeviceStateStore> {
  const account = (await readValue<Account>(store.db, 'account')) ?? null;
  return createStore<DeviceState>(() => ({ account, connection: 'connecting' }));
}

export async function saveAccount(
  parts: { store: Store; state: DeviceStateStore },
  account: Account,
) {
  await parts.store.write((tx) => writeValue(tx, 'account', account));
  parts.state.setState({ account });
}
