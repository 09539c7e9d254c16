import type { LaunchedApp, Service } from '../../data/app-context';
import { watchTriggers } from './watch-triggers';

export function startTriggerService({ adapters, opening }: LaunchedApp): Service {
  // `launch` reports a device that fails to open.
  const watching = opening.then(
    (device) => watchTriggers(device, adapters),
    () => undefined,
  );

  adapters.triggers.backgroundChecks?.define(async () => (await watching)?.checkInBackground());

  return { stop: async () => (await watching)?.stop() };
}
