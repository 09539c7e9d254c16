import Big from 'big.js';

import { type } from '../fields.ts';

/** An exact number written out with a point, such as '80.50'. Never a float. */
export type Decimal = string;

export const Currency = type(/^[A-Z]{3}$/).configure({ message: 'Choose a currency' });

export const Rate = type(/^(?:0|[1-9]\d{0,11})(?:\.\d{1,6})?$/).configure({
  message: 'Enter a rate of 0 or more',
});

export const Amount = type(/^-?(?:0|[1-9]\d{0,17})(?:\.\d{1,6})?$/).configure({
  message: 'Enter an amount',
});

export const Percent = type(/^(?:100(?:\.0{1,4})?|[1-9]?\d(?:\.\d{1,4})?)$/).configure({
  message: 'Enter a percentage from 0 to 100',
});

/** ISO 4217's minor units other than 2. `Intl` is no source: it differs on HUF, IQD and more. */
const CURRENCIES_BY_MINOR_UNIT = [
  { digits: 0, codes: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF' },
  { digits: 3, codes: 'BHD IQD JOD KWD LYD OMR TND' },
  { digits: 4, codes: 'CLF UYW' },
];

export function minorDigitsOf(currency: string): number {
  return CURRENCIES_BY_MINOR_UNIT.find(({ codes }) => codes.includes(currency))?.digits ?? 2;
}

/** Rounds half away from zero, to the currency's minor unit. */
export function roundMoney(amount: Big | Decimal, currency: string): Decimal {
  const digits = minorDigitsOf(currency);
  // Rounding first keeps a tiny negative amount from printing as -0.00.
  return Big(amount).round(digits, Big.roundHalfUp).toFixed(digits);
}

export function sumMoney(amounts: Decimal[], currency: string): Decimal {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), Big(0)),
    currency,
  );
}

/** Writes an amount or a rate for people. A rate finer than the minor unit keeps its digits. */
export function formatMoney(amount: Decimal, currency: string, locale: string): string {
  const [whole = '0', fraction = ''] = Big(amount).abs().toFixed().split('.');
  const digits = whole + fraction.padEnd(minorDigitsOf(currency), '0');
  const fractionLength = digits.length - whole.length;

  // Hermes formats only floats. So Intl lays out a number of the same shape, and the exact
  // digits take the place of its own, which on iOS can be of any script despite `numberingSystem`.
  const shape = (Big(amount).lt(0) ? -1 : 1) * 10 ** (whole.length - 1);
  let next = 0;
  return currencyFormat(locale, currency, fractionLength)
    .format(shape)
    .replace(/\p{Nd}/gu, () => digits.charAt(next++));
}

const currencyFormats = new Map<string, Intl.NumberFormat>();

function currencyFormat(locale: string, currency: string, fractionLength: number) {
  const key = `${locale} ${currency} ${fractionLength}`;
  const format =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      numberingSystem: 'latn',
      minimumFractionDigits: fractionLength,
      maximumFractionDigits: fractionLength,
    });
  currencyFormats.set(key, format);
  return format;
}
