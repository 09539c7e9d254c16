import Big from 'big.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { billableHours, priceInvoice, sumTimeLines } from '../../src/index.ts';

test.each([
  [17, '0.00'],
  [18, '0.01'],
  [3_600_000, '1000.00'],
])('%i seconds are %s hours', (durationSec, hours) => {
  expect(billableHours(durationSec)).toBe(hours);
});

test('each line is rounded before the lines are added', () => {
  expect(sumTimeLines([1800, 1800], '64.07', 'EUR')).toEqual({ hours: '1.00', amount: '64.08' });
});

test('the sum of any time lines is the subtotal of an invoice that has them', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 3_600_000 }));
  const rates = fc
    .tuple(fc.nat(999_999_999_999), fc.nat(6))
    .map(([units, digits]) => Big(`${units}e-${digits}`).toFixed());
  const currencies = fc.constantFrom('JPY', 'EUR', 'BHD', 'CLF');

  const agrees = fc.property(lengths, rates, currencies, (lineSecs, rate, currency) => {
    const lines = lineSecs.map((durationSec) => ({ quantity: billableHours(durationSec), rate }));
    const { subtotal } = priceInvoice({ currency, taxPct: '0', lines });

    expect(sumTimeLines(lineSecs, rate, currency).amount).toBe(subtotal);
  });
  return fc.assert(agrees, { seed: 1, numRuns: 500 });
});
