import {
  counted,
  type Day,
  dayOf,
  type DayRange,
  daysBetween,
  type Decimal,
  formatMoney,
  type Instant,
} from '@focus/domain';

import type { Locale } from '../platform/locale';
import { useAdapters } from './app-context';
import { useTimeZone } from './use-now';

const DAY_STYLES = {
  /** 11 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 11 Mar 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday 11 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11 March */
  dayAndMonth: { day: 'numeric', month: 'long' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} as const;

type DayStyle = keyof typeof DAY_STYLES;

/** Stays on one line. */
const unbroken = (text: string) => text.replaceAll(' ', '\u00A0');

/** By the days from today. */
const DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** On iOS, Hermes ignores an `hourCycle` that comes with a `timeStyle`. */
const CLOCKS = {
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  ofLocale: { timeStyle: 'short' },
} as const;

/** Making a format costs far more than using one. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatDate(locale: Locale, value: string, options: Intl.DateTimeFormatOptions): string {
  const key = locale.tag + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale.tag, options);
  dateFormats.set(key, format);
  return format.format(new Date(value));
}

export type Format = ReturnType<typeof createFormat>;

export function createFormat(locale: Locale, timeZone: string) {
  const day = (value: Day, style: DayStyle = 'short') =>
    formatDate(locale, value, { ...DAY_STYLES[style], timeZone: 'UTC' });

  /** With its year only where that is not the year of `other`. */
  const dayNear = (value: Day, other: Day, style?: DayStyle) =>
    day(value, value.slice(0, 4) === other.slice(0, 4) ? style : 'withYear');
  const money = (amount: Decimal, currency: string) => formatMoney(amount, currency, locale.tag);
  const decimal = (value: Decimal) => value.replace('.', locale.decimalMark);

  const phoneClock = locale.uses24Hours ? CLOCKS.h23 : CLOCKS.h12;
  const clock = locale.uses24Hours === null ? CLOCKS.ofLocale : phoneClock;

  return {
    day,
    dayNear,
    dayName: (value: Day, today: Day, style?: DayStyle) =>
      DAY_NAMES.get(daysBetween(today, value)) ?? dayNear(value, today, style),
    dayAt: (instant: Instant, style?: DayStyle) => day(dayOf(instant, timeZone), style),
    range: ({ from, to }: DayRange) =>
      from === to ? day(to, 'withYear') : `${dayNear(from, to)} – ${unbroken(day(to, 'withYear'))}`,
    time: (instant: Instant) => formatDate(locale, instant, { ...clock, timeZone }),

    money,
    perHour: (rate: Decimal, currency: string) => `${money(rate, currency)}/h`,
    decimal,
    hours: (hours: Decimal) => `${decimal(hours)} h`,
    count: (count: number, noun: string) => counted(count, noun, locale.tag),
  };
}

/** Dates, times and numbers in the device's locale and the account's time zone. */
export function useFormat(): Format {
  return createFormat(useAdapters().locale, useTimeZone());
}
