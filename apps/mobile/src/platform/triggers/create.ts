import type { TriggerAdapters } from './types';

export function createTriggerAdapters(): TriggerAdapters {
  return {};
}
