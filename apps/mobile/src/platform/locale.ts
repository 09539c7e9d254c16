import type { DecimalMark } from '@focus/domain';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export interface Locale {
  tag: string;
  decimalMark: DecimalMark;
  /** From 0, Sunday, to 6. */
  firstWeekday: number;
  /** Null where the platform does not say, and the tag decides. */
  uses24Hours: boolean | null;
  currency: string | null;
  country: string | null;
}

const CURRENCIES: Record<string, string> = countryToCurrency;

export function readLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    tag: locale.languageTag,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    // expo-localization counts from 1, Sunday.
    firstWeekday: calendar.firstWeekday === null ? 1 : calendar.firstWeekday - 1,
    uses24Hours: calendar.uses24hourClock,
    // A browser names no currency.
    currency: locale.currencyCode ?? CURRENCIES[locale.regionCode ?? ''] ?? null,
    country: locale.regionCode,
  };
}

export function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
