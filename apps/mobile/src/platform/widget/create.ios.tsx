import type { WidgetTick } from '@focus/client';
import { createURL } from 'expo-linking';
import { addUserInteractionListener, createWidget } from 'expo-widgets';

import { palettes } from '../../ui/tokens';
import { IosCalendar, type IosCalendarProps } from './ios-calendar';
import { WIDGET_NAME, type HomeScreenWidget, type WidgetAdapters } from './types';

/**
 * The widget runs apart from the app, and has no database. It keeps its ticks in the props of the
 * timeline entry that is showing, where the app finds them the next time that it runs.
 */
export function createWidgetAdapters(): WidgetAdapters {
  const fixedProps = { palettes, todayUrl: createURL('today'), cardsUrl: createURL('card') };
  const widget = createWidget<IosCalendarProps>(WIDGET_NAME, IosCalendar, {
    ...fixedProps,
    ticks: [],
  });

  async function heldTicks(): Promise<WidgetTick[]> {
    const timeline = await widget.getTimeline();
    return timeline.flatMap((entry) => entry.props.ticks);
  }

  const homeScreen: HomeScreenWidget = {
    // iOS turns the pages by itself, and does not wake the app at midnight.
    dayCount: 14,

    register({ onEvent }) {
      const subscription = addUserInteractionListener(({ source }) => {
        if (source === WIDGET_NAME) void onEvent();
      });
      return () => subscription.remove();
    },

    heldTicks,

    async show(pages, taken) {
      // A new timeline replaces the old one, so it carries the ticks made since the app last looked.
      const takenIds = taken.map((tick) => tick.id);
      const ticks = (await heldTicks()).filter((tick) => !takenIds.includes(tick.id));

      widget.updateTimeline(
        pages.map((page, index) => ({
          date: new Date(page.from),
          props: { ...fixedProps, page, ticks: index === 0 ? ticks : [] },
        })),
      );
    },
  };

  return { homeScreen };
}
