import type { Locale } from '../../platform/locale';

const WEEK = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map(
  (name, weekday) => ({ weekday, name, shortName: name.slice(0, 3) }),
);

/** The days of the week, from the locale's first. */
export function weekdaysIn({ firstWeekday }: Locale) {
  return [...WEEK.slice(firstWeekday), ...WEEK.slice(0, firstWeekday)];
}

export function describeWeekdays(weekdays: number[], locale: Locale): string {
  const areExactly = (...days: number[]) =>
    weekdays.length === days.length && days.every((day) => weekdays.includes(day));

  if (weekdays.length === WEEK.length) return 'Every day';
  if (areExactly(1, 2, 3, 4, 5)) return 'Mon to Fri';
  return weekdaysIn(locale)
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ shortName }) => shortName)
    .join(', ');
}
