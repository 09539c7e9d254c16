import type { ImportAdapters } from './types';

export function createImportAdapters(): ImportAdapters {
  return {};
}
