import { expect, test, vi } from 'vitest';

import {
  billableHours,
  formatMoney,
  lineAmount,
  priceInvoice,
  readTypedDecimal,
  roundMoney,
} from '../../src/index.ts';

test('40 minutes are 0.67 hours', () => {
  expect(billableHours(2400)).toBe('0.67');
});

test.each([
  ['0.67', '90', 'EUR', '60.30'],
  ['0.50', '64.07', 'EUR', '32.04'],
  ['1.5', '12.435', 'BHD', '18.653'],
  ['0.50', '1001', 'JPY', '501'],
  ['0.50', '-64.07', 'EUR', '-32.04'],
])('%s at %s %s is %s', (quantity, rate, currency, amount) => {
  expect(lineAmount({ quantity, rate }, currency)).toBe(amount);
});

test('tax is rounded once, on the subtotal', () => {
  const invoice = priceInvoice({
    currency: 'EUR',
    taxPct: '21',
    lines: [{ quantity: '3', rate: '49.00' }],
  });

  expect(invoice).toMatchObject({ subtotal: '147.00', tax: '30.87', total: '177.87' });
});

test('a tiny negative amount rounds to plain zero', () => {
  expect(roundMoney('-0.001', 'EUR')).toBe('0.00');
});

test.each([
  ['2304', 'EUR', 'en-US', '€2,304.00'],
  ['-0.5', 'USD', 'en-US', '-$0.50'],
  ['0.125', 'USD', 'en-US', '$0.125'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ['123456789012345678.91', 'USD', 'en-US', '$123,456,789,012,345,678.91'],
])('%s %s reads in %s as %s', (amount, currency, locale, text) => {
  expect(formatMoney(amount, currency, locale)).toBe(text);
});

test('an amount keeps its digits where Intl ignores the numbering system, as on an iPhone', () => {
  const { NumberFormat } = Intl;
  vi.spyOn(Intl, 'NumberFormat').mockImplementationOnce(function (locale, options) {
    return new NumberFormat(locale, { ...options, numberingSystem: undefined });
  });

  expect(formatMoney('1234.56', 'INR', 'mr-IN')).toBe('₹1,234.56');
});

test.each([
  ['80,50', ',', '80.50'],
  ['80,50', '.', '80.50'],
  ['80.50', ',', '80.50'],
  ['1.200,50', '.', '1200.50'],
  ['1,200', '.', '1200'],
  ['1,200', ',', '1.200'],
  ['1 200', ',', '1200'],
  ['.5', '.', '0.5'],
  ['1,2,3', '.', undefined],
  ['', '.', undefined],
])('%j typed where the decimal mark is %j means %s', (typed, mark, decimal) => {
  expect(readTypedDecimal(typed, mark)).toBe(decimal);
});
