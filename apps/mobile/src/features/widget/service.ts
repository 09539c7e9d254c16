import type { LaunchedApp, Service } from '../../data/app-context';

export function startWidgetService(_app: LaunchedApp): Service {
  return { stop: () => undefined };
}
