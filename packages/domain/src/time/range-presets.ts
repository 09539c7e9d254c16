import { addDays, type DayRange } from '../calendar/days.ts';
import type { Day } from '../fields.ts';

/** `firstWeekday` runs from 0, Sunday, to 6. */
export function rangePresets(today: Day, firstWeekday: number) {
  const thisMonth = monthOf(today);

  return {
    today: { from: today, to: today },
    thisWeek: weekOf(today, firstWeekday),
    thisMonth,
    lastMonth: monthOf(addDays(thisMonth.from, -1)),
  };
}

function weekOf(day: Day, firstWeekday: number): DayRange {
  const daysGone = (new Date(day).getUTCDay() - firstWeekday + 7) % 7;
  const from = addDays(day, -daysGone);
  return { from, to: addDays(from, 6) };
}

function monthOf(day: Day): DayRange {
  const from = firstOfMonth(day);
  const firstOfNext = firstOfMonth(addDays(from, 31));
  return { from, to: addDays(firstOfNext, -1) };
}

const firstOfMonth = (day: Day) => `${day.slice(0, 7)}-01`;
