import type { DueCard, ResultOf, widgetCards } from '@focus/client';
import { addDays, counted, type Day, type DayRange, instantAt, rangePresets } from '@focus/domain';

import { createFormat } from '../../data/use-format';
import type { Locale } from '../../platform/locale';
import type { Tint, WidgetPage } from '../../platform/widget/types';
import { projectColorIn } from '../../ui/tokens';

/** Android draws each row as a picture, and limits the memory that a widget's pictures take. */
const MOST_CARDS = 20;
const MOST_DOTS = 3;

export interface WidgetCalendar {
  today: Day;
  dayCount: number;
  timeZone: string;
  locale: Locale;
}

/** Every day that the pages' week strips can show. */
export function rangeOfPages({ today, dayCount }: WidgetCalendar): DayRange {
  return { from: addDays(today, -6), to: addDays(today, dayCount + 6) };
}

export function pagesOf(due: ResultOf<typeof widgetCards>, calendar: WidgetCalendar): WidgetPage[] {
  const projects = counted(due.projectCount, 'project');
  const dayPages = daysFrom(calendar.today, calendar.dayCount).map((day) => ({
    ...pageOf(day, due.cards, calendar),
    projects,
  }));

  const afterThem = { ...calendar, today: addDays(calendar.today, calendar.dayCount) };
  return [...dayPages, messagePage('Open the app to see today’s cards.', afterThem)];
}

/** It has no date, since nothing would turn that over. */
export function messagePage(message: string, { today, timeZone }: WidgetCalendar): WidgetPage {
  return {
    from: instantAt(today, '00:00', timeZone),
    weekday: '',
    date: 'Calendar',
    remaining: '',
    projects: '',
    week: [],
    cards: [],
    message,
  };
}

function pageOf(day: Day, cards: DueCard[], { timeZone, locale }: WidgetCalendar) {
  const format = createFormat(locale, timeZone);
  const cardsOn = (dueDate: Day, isDone: boolean) =>
    cards.filter((card) => card.dueDate === dueDate && card.isDone === isDone);

  const open = cardsOn(day, false);
  const shown = [...open, ...cardsOn(day, true)].slice(0, MOST_CARDS);
  const week = daysFrom(rangePresets(day, locale.firstWeekday).thisWeek.from, 7);

  return {
    from: instantAt(day, '00:00', timeZone),
    weekday: format.day(day, 'weekday'),
    date: format.day(day, 'dayAndMonth'),
    remaining: shown.length > 0 ? `${open.length} left today` : '',
    week: week.map((weekday) => ({
      day: weekday,
      initial: format.day(weekday, 'weekdayInitial'),
      number: String(Number(weekday.slice(8))),
      isToday: weekday === day,
      dots: cardsOn(weekday, false).slice(0, MOST_DOTS).map(tintOf),
    })),
    cards: shown.map((card) => ({
      id: card.id,
      title: card.title,
      projectName: card.projectName ?? card.boardName,
      tint: tintOf(card),
      isDone: card.isDone,
    })),
    message: 'Nothing is due today.',
  };
}

function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

function tintOf({ color }: DueCard): Tint {
  return { light: projectColorIn('light', color), dark: projectColorIn('dark', color) };
}
