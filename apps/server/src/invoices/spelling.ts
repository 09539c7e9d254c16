import { formatMoney, type Day, type DayRange, type Decimal, type Invoice } from '@focus/domain';

export type Spelling = ReturnType<typeof spellingFor>;

/** Invoices and their emails are in English, with months by name so that no date can be misread. */
export function spellingFor({ seller, currency }: Pick<Invoice, 'seller' | 'currency'>) {
  const locale = seller.country === 'US' ? 'en-US' : 'en-GB';
  const short = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const long = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const countries = new Intl.DisplayNames(locale, { type: 'region' });

  return {
    money: (amount: Decimal) => formatMoney(amount, currency, locale),
    day: (day: Day) => short.format(new Date(day)),
    longDay: (day: Day) => long.format(new Date(day)),
    range: ({ from, to }: DayRange) => short.formatRange(new Date(from), new Date(to)),
    country: (code: string) => countries.of(code) ?? code,
  };
}
