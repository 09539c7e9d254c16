import { addDays, type DayRange } from '../calendar/days.ts';
import type { Day } from '../fields.ts';

export interface Shelf extends DayRange {
  name: string;
}

export const daysAheadName = (count: number) => (count === 1 ? 'Next day' : `Next ${count} days`);

/** The days ahead start tomorrow, so the last shelf holds tomorrow's cards too. */
export function shelvesOn(today: Day, daysAhead: number): Shelf[] {
  const tomorrow = addDays(today, 1);

  return [
    { name: 'Today', from: today, to: today },
    { name: 'Tomorrow', from: tomorrow, to: tomorrow },
    { name: daysAheadName(daysAhead), from: tomorrow, to: addDays(today, daysAhead) },
  ];
}
