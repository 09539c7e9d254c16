import { backgroundChecks } from './background-checks';
import { healthKit } from './health-kit';
import type { TriggerAdapters } from './types';

export function createTriggerAdapters(): TriggerAdapters {
  return { health: healthKit, backgroundChecks };
}
