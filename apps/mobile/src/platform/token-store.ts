import type { TokenStore } from '@focus/client';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'refresh-token';

/** Readable while the phone is locked, so that a notification's button can still sync. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  refreshTokenIn: 'body',
  read: async () => (await getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token) => setItemAsync(KEY, token, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
