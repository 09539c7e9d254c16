import Big from 'big.js';

import { roundMoney, sumMoney, type Decimal } from './money.ts';

/** Hours as an invoice prints them: rounded to 0.01. */
export function billableHours(durationSec: number): Decimal {
  return Big(durationSec).div(3600).toFixed(2, Big.roundHalfUp);
}

interface Priceable {
  quantity: Decimal;
  rate: Decimal;
}

export function lineAmount({ quantity, rate }: Priceable, currency: string): Decimal {
  return roundMoney(Big(quantity).times(rate), currency);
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
