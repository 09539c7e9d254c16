import { applyWidgetTicks, profile, widgetCards, type Device, type Watch } from '@focus/client';
import { addDays, dayOf, instantAt, type Instant } from '@focus/domain';

import type { Locale } from '../../platform/locale';
import type { HomeScreenWidget } from '../../platform/widget/types';
import { messagePage, pagesOf, rangeOfPages } from './widget-pages';

/** Takes the widget's ticks and then redraws it. Resolves to what will outdate the drawing. */
export async function drawWidget(
  device: Device,
  widget: HomeScreenWidget,
  locale: Locale,
): Promise<{ watch: Watch; midnight: Instant }> {
  const user = await device.read(profile());
  const timeZone = user?.timeZone ?? 'UTC';
  const today = dayOf(device.now(), timeZone);
  const calendar = { today, dayCount: widget.dayCount, timeZone, locale };
  const cards = widgetCards(rangeOfPages(calendar));

  const ticks = await widget.heldTicks();
  const { account } = device.state.getState();

  if (account?.isLoaded && !account.isExpired) {
    await applyWidgetTicks(device, ticks);
    await widget.show(pagesOf(await device.read(cards), calendar), ticks);
  } else {
    // Ticks wait for the same person to sign in again, and go when they sign out.
    await widget.show(
      [messagePage('Sign in to see today’s cards.', calendar)],
      account ? [] : ticks,
    );
  }

  return {
    watch: { ...cards.watch, ...profile().watch },
    midnight: instantAt(addDays(today, 1), '00:00', timeZone),
  };
}
