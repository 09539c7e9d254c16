import type { TriggerAdapters } from './types';

/** For the web. Each phone platform has a file of its own. */
export function createTriggerAdapters(): TriggerAdapters {
  return { health: null, backgroundChecks: null };
}
