import { backgroundChecks } from './background-checks';
import { healthConnect } from './health-connect';
import type { TriggerAdapters } from './types';

export function createTriggerAdapters(): TriggerAdapters {
  return { health: healthConnect, backgroundChecks };
}
