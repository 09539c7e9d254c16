import type { TokenStore } from '@focus/client';

/** The token is in an HttpOnly cookie, which scripts can neither read nor write. */
export const tokenStore: TokenStore = {
  refreshTokenIn: 'cookie',
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
