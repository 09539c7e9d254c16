import { openDevice } from '@focus/client';

import type { LaunchedApp } from './data/app-context';
import { startTimerService } from './features/timer/service';
import { startTriggerService } from './features/triggers/service';
import { startWidgetService } from './features/widget/service';
import type { Adapters } from './platform/adapters';

/**
 * Opens the one device of this process, and starts all that must work with no screen. The system
 * may have started the process only to call a handler, so each service registers its own at once.
 */
export function launch(adapters: Adapters): LaunchedApp & { stop: () => Promise<void> } {
  const opening = adapters
    .openDatabase()
    .then((database) => openDevice({ ...adapters.device, database }));
  opening.catch(adapters.device.reportError);

  const app = { adapters, opening };
  const services = [startTimerService(app), startTriggerService(app), startWidgetService(app)];

  return {
    ...app,
    async stop() {
      for (const service of services) await service.stop();
    },
  };
}
