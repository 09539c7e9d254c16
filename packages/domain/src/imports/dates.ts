import { addDays } from '../calendar/days.ts';
import { Day } from '../fields.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(?:[a-z]+, )?(\d\d?)[-/. ]+([a-z]{3})[a-z]*[-/., ]+(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^(?:[a-z]+, )?([a-z]{3})[a-z]*[-/. ]+(\d\d?)[-/., ]+(\d{4}|\d\d)$/i;
/** A spreadsheet's count of days, from 1982 to 2091. */
const SERIAL = /^[3-6]\d{4}$/;
const SERIAL_ZERO = '1899-12-30';

const DATE_THEN_TIME = /^(.{6,}?)(?:T|,?\s+)(\d\d?:\d\d.*)$/;
const LONGEST_DATE_AND_TIME = 60;

/** A cell can hold a date and a time together. */
export function splitDateAndTime(cell: string): { date: string; time: string } | undefined {
  if (cell.length > LONGEST_DATE_AND_TIME) return undefined;
  const [, date, time] = DATE_THEN_TIME.exec(cell) ?? [];
  return date && time ? { date, time } : undefined;
}

export const datePartOf = (cell: string) => splitDateAndTime(cell)?.date ?? cell;

export function readDay(date: string, order: DateOrder): Day | undefined {
  if (SERIAL.test(date)) return addDays(SERIAL_ZERO, Number(date));

  const [year, month, day] = yearMonthDay(date, order);
  if (!year || !month || !day) return undefined;

  const spelled = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Day.allows(spelled) ? spelled : undefined;
}

function yearMonthDay(date: string, order: DateOrder): (string | undefined)[] {
  const monthNumber = (name = '') => String(MONTHS.indexOf(name.toLowerCase()) + 1);

  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) return yearFirst.slice(1);

  const [, first, second, year] = YEAR_LAST.exec(date) ?? [];
  if (year) return order === 'dayFirst' ? [year, second, first] : [year, first, second];

  const dayThenName = DAY_THEN_NAME.exec(date);
  if (dayThenName) return [dayThenName[3], monthNumber(dayThenName[2]), dayThenName[1]];

  const nameThenDay = NAME_THEN_DAY.exec(date);
  return nameThenDay ? [nameThenDay[3], monthNumber(nameThenDay[1]), nameThenDay[2]] : [];
}

/** A serial number does not: it could as well be an amount. */
export function looksLikeDate(cell: string): boolean {
  if (SERIAL.test(cell)) return false;

  const date = datePartOf(cell);
  return (readDay(date, 'dayFirst') ?? readDay(date, 'monthFirst')) !== undefined;
}

/** A date that is one day read day first, and another read month first. */
export type OpenDate = { date: string } & Record<DateOrder, Day>;

/** The order that a file's dates show, or one of them that only the user can settle. */
export function findDateOrder(dates: Iterable<string>): DateOrder | OpenDate {
  const shown = new Set<DateOrder>();
  let open: OpenDate | undefined;

  for (const date of dates) {
    const dayFirst = readDay(date, 'dayFirst');
    const monthFirst = readDay(date, 'monthFirst');

    if (dayFirst && !monthFirst) shown.add('dayFirst');
    if (monthFirst && !dayFirst) shown.add('monthFirst');
    if (dayFirst && monthFirst && dayFirst !== monthFirst) open ??= { date, dayFirst, monthFirst };
  }

  // Nobody puts the month first between dots.
  if (shown.size === 0 && open?.date.includes('.')) return 'dayFirst';
  if (open && shown.size !== 1) return open;

  const [order = 'dayFirst'] = shown;
  return order;
}
