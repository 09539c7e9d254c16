import type { LaunchedApp, Service } from '../../data/app-context';

export function startTriggerService(_app: LaunchedApp): Service {
  return { stop: () => undefined };
}
