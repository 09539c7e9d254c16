import type { LaunchedApp, Service } from '../../data/app-context';

export function startTimerService(_app: LaunchedApp): Service {
  return { stop: () => undefined };
}
