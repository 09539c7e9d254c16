import Big from 'big.js';

import { minorDigitsOf, roundMoney, sumMoney, type Decimal } from './money.ts';

const hundredthsOfHours = (durationSec: number) => Math.round(durationSec / 36);
const withDecimals = (units: number | bigint, digits: number) =>
  Big(`${units}e-${digits}`).toFixed(digits);

/** Hours as an invoice prints them: rounded to 0.01. */
export function billableHours(durationSec: number): Decimal {
  return withDecimals(hundredthsOfHours(durationSec), 2);
}

interface Priceable {
  quantity: Decimal;
  rate: Decimal;
}

export function lineAmount({ quantity, rate }: Priceable, currency: string): Decimal {
  return roundMoney(Big(quantity).times(rate), currency);
}

/**
 * What time lines of these lengths come to at one rate. It rounds each as `lineAmount` does, but
 * in whole numbers, since Ready to bill prices thousands of lines at once.
 */
export function sumTimeLines(lineSecs: number[], rate: Decimal, currency: string) {
  const digits = minorDigitsOf(currency);
  // Hundredths of an hour times millionths of the rate make an amount with eight decimals.
  const rateMillionths = BigInt(Big(rate).times(1e6).toFixed());
  const minorUnit = BigInt(10 ** (8 - digits));

  let hundredths = 0;
  let minorUnits = 0n;
  for (const line of lineSecs.map(hundredthsOfHours)) {
    hundredths += line;
    minorUnits += (BigInt(line) * rateMillionths + minorUnit / 2n) / minorUnit;
  }
  return { hours: withDecimals(hundredths, 2), amount: withDecimals(minorUnits, digits) };
}

/** Each line is rounded by itself, and tax once, on the subtotal. */
export function priceInvoice<Line extends Priceable>(invoice: {
  currency: string;
  taxPct: Decimal;
  lines: Line[];
}) {
  const { currency, taxPct } = invoice;
  const lines = invoice.lines.map((line) => ({ ...line, amount: lineAmount(line, currency) }));

  const subtotal = sumMoney(
    lines.map((line) => line.amount),
    currency,
  );
  const tax = roundMoney(Big(subtotal).times(taxPct).div(100), currency);

  return { lines, subtotal, tax, total: sumMoney([subtotal, tax], currency) };
}
