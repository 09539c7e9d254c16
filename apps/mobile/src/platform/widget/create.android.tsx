import type { WidgetTick } from '@focus/client';
import { type } from '@focus/domain';
import { randomUUID } from 'expo-crypto';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { AndroidCalendar } from './android-calendar';
import { WIDGET_NAME, type HomeScreenWidget, type WidgetAdapters } from './types';

const Tick = type({ id: 'string', cardId: 'string', isDone: 'boolean' });

/** Android starts the app's own code for each tap and each half-hourly update. */
export function createWidgetAdapters(): WidgetAdapters {
  let held: WidgetTick[] = [];

  const homeScreen: HomeScreenWidget = {
    dayCount: 1,

    register({ onEvent, renderProjectPicker }) {
      registerWidgetTaskHandler(async ({ widgetAction, clickActionData }) => {
        if (Tick.allows(clickActionData)) held = [...held, clickActionData];
        if (widgetAction !== 'WIDGET_DELETED') await onEvent();
      });

      // Android does not ask a widget to draw itself after its configuration screen.
      registerWidgetConfigurationScreen(({ setResult }) =>
        renderProjectPicker(() => {
          void onEvent();
          setResult('ok');
        }),
      );

      // Both last as long as the process.
      return () => undefined;
    },

    heldTicks: () => Promise.resolve(held),

    async show([page], taken) {
      held = held.filter((tick) => !taken.includes(tick));
      if (!page) return;

      const drawingId = randomUUID();
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => ({
          light: <AndroidCalendar page={page} scheme="light" drawingId={drawingId} />,
          dark: <AndroidCalendar page={page} scheme="dark" drawingId={drawingId} />,
        }),
      });
    },
  };

  return { homeScreen };
}
