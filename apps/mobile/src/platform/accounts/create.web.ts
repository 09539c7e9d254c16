import { findAuthenticator } from './authenticator';
import { otherTab } from './browser-tabs';
import type { AccountAdapters } from './types';

export function createAccountAdapters(): AccountAdapters {
  return {
    authenticator: findAuthenticator(),
    // A browser holds documents and chosen files only in memory.
    clearCachedFiles: () => undefined,
    otherTab,
  };
}
