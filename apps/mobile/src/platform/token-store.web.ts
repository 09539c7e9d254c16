import type { TokenStore } from '@focus/client';
import { REFRESH_PATH, REFRESH_TAIL_COOKIE } from '@focus/domain';

/** The server puts the token in two cookies. A script can delete one, which voids the other. */
export const tokenStore: TokenStore = {
  refreshTokenIn: 'cookie',
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
  clear() {
    document.cookie = `${REFRESH_TAIL_COOKIE}=; path=${REFRESH_PATH}; max-age=0`;
    return Promise.resolve();
  },
};
