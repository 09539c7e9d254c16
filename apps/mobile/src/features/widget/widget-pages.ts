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
  const readDay = createDayReader(due.cards, calendar);
  const dayPages = daysFrom(calendar.today, calendar.dayCount).map((day) => ({
    ...pageOf(day, readDay, calendar),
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

type DayReader = ReturnType<typeof createDayReader>;

/** Each day is in the week strip of up to seven pages, and is worked out only once. */
function createDayReader(cards: DueCard[], { timeZone, locale }: WidgetCalendar) {
  const format = createFormat(locale, timeZone);
  const known = new Map<Day, ReturnType<typeof workOut>>();

  function workOut(day: Day) {
    const due = cards.filter((card) => card.dueDate === day);
    const open = due.filter((card) => !card.isDone);
    const inStrip = {
      day,
      initial: format.day(day, 'weekdayInitial'),
      number: String(Number(day.slice(8))),
      dots: open.slice(0, MOST_DOTS).map(tintOf),
    };
    return { open, done: due.filter((card) => card.isDone), inStrip };
  }

  return (day: Day) => {
    const found = known.get(day) ?? workOut(day);
    known.set(day, found);
    return found;
  };
}

function pageOf(day: Day, readDay: DayReader, { timeZone, locale }: WidgetCalendar) {
  const format = createFormat(locale, timeZone);
  const { open, done } = readDay(day);
  const shown = [...open, ...done].slice(0, MOST_CARDS);
  const week = daysFrom(rangePresets(day, locale.firstWeekday).thisWeek.from, 7);

  return {
    from: instantAt(day, '00:00', timeZone),
    weekday: format.day(day, 'weekday'),
    date: format.day(day, 'dayAndMonth'),
    remaining: shown.length > 0 ? `${open.length} left today` : '',
    week: week.map((weekday) => ({ ...readDay(weekday).inStrip, isToday: weekday === day })),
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
