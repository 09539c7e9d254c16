import { formatMoney, type Day, type DayRange, type Decimal, type Instant } from '@focus/domain';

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
  const day = (value: Day, style: keyof typeof DAY_STYLES = 'short') =>
    formatDate(locale, value, { ...DAY_STYLES[style], timeZone: 'UTC' });

  const hourCycle = locale.uses24Hours ? 'h23' : 'h12';
  const clock = locale.uses24Hours === null ? {} : ({ hourCycle } as const);

  return {
    day,
    range({ from, to }: DayRange) {
      if (from === to) return day(to, 'withYear');
      const isOneYear = from.slice(0, 4) === to.slice(0, 4);
      return `${day(from, isOneYear ? 'short' : 'withYear')} – ${day(to, 'withYear')}`;
    },
    time: (instant: Instant) =>
      formatDate(locale, instant, { timeStyle: 'short', timeZone, ...clock }),
    money: (amount: Decimal, currency: string) => formatMoney(amount, currency, locale.tag),
    decimal: (value: Decimal) => value.replace('.', locale.decimalMark),
  };
}

/** Dates, times and numbers in the device's locale and the account's time zone. */
export function useFormat(): Format {
  return createFormat(useAdapters().locale, useTimeZone());
}
