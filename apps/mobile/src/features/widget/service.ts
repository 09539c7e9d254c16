import { tryToSync } from '@focus/client';

import type { LaunchedApp, Service } from '../../data/app-context';
import { keepWidgetDrawn } from './keep-widget-drawn';
import { renderWidgetSetup } from './widget-setup';

export function startWidgetService(app: LaunchedApp): Service {
  const { homeScreen } = app.adapters.widget;
  if (!homeScreen) return { stop: () => undefined };

  // `launch` reports a database that does not open. The widget then stays as it is.
  const starting = app.opening.then(
    (device) => ({ device, drawn: keepWidgetDrawn(device, homeScreen, app.adapters.locale) }),
    () => undefined,
  );

  async function onEvent() {
    const started = await starting;
    if (!started) return;

    const { device, drawn } = started;
    await drawn.redraw();

    const { account } = device.state.getState();
    if (!account || account.isExpired) return;

    // The process may end after this. If sync fails, the tick waits in the outbox.
    await tryToSync(device);
    await drawn.whenDrawn();
  }

  const unregister = homeScreen.register({
    onEvent,
    renderProjectPicker: (onDone) => renderWidgetSetup(app, onDone),
  });

  return {
    async stop() {
      unregister();
      await (await starting)?.drawn.stop();
    },
  };
}
