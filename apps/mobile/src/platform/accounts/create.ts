import type { AccountAdapters } from './types';

export function createAccountAdapters(): AccountAdapters {
  return {};
}
