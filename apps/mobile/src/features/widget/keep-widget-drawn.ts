import { isAffected, type Device, type Watch } from '@focus/client';
import { msBetween } from '@focus/domain';

import type { Locale } from '../../platform/locale';
import type { HomeScreenWidget } from '../../platform/widget/types';
import { drawWidget } from './draw-widget';

/** Redraws when the cards or the account change, when the app comes back, and at midnight. */
export function keepWidgetDrawn(device: Device, widget: HomeScreenWidget, locale: Locale) {
  let watch: Watch = { cards: true };
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
  let latestDrawing = Promise.resolve();
  let isWaiting = false;

  /** Drawings take turns, so that no two take the same tick. Callers share the one that waits. */
  function redraw(): Promise<void> {
    if (!isWaiting) latestDrawing = latestDrawing.then(draw).catch(device.adapters.reportError);
    isWaiting = true;
    return latestDrawing;
  }

  async function draw() {
    isWaiting = false;
    const drawing = await drawWidget(device, widget, locale);

    watch = drawing.watch;
    clearTimeout(midnightTimeout);
    midnightTimeout = setTimeout(() => void redraw(), msBetween(device.now(), drawing.midnight));
  }

  const subscriptions = [
    device.onWake(() => void redraw()),
    device.store.onWritten((written) => {
      if (isAffected(watch, written)) void redraw();
    }),
    device.state.subscribe(({ account }, before) => {
      if (account !== before.account) void redraw();
    }),
  ];
  void redraw();

  return {
    redraw,
    whenDrawn: () => latestDrawing,
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await latestDrawing;
      clearTimeout(midnightTimeout);
    },
  };
}
