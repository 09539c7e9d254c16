import { clearCachedFiles } from '../cache-files';
import { findAuthenticator } from './authenticator';
import type { AccountAdapters } from './types';

export function createAccountAdapters(): AccountAdapters {
  return { authenticator: findAuthenticator(), clearCachedFiles, otherTab: null };
}
