import { describe, expect, test } from 'vitest';

import { printedTaxReason } from '../../src/index.ts';
import { priced, someWork } from './builders.ts';

const anItem = { id: 'item', kind: 'item', description: 'Photos', quantity: '3', rate: '49.00' };

describe('time lines', () => {
  test('40 minutes at 90 are 0.67 hours and 60.30', () => {
    const { lines } = priced([someWork({ durationSec: 2400 })]);

    expect(lines).toMatchObject([{ description: 'Checkout', quantity: '0.67', amount: '60.30' }]);
  });

  test('a line’s time is summed before it is rounded', () => {
    const twentyMinutes = someWork({ durationSec: 1200 });

    const { lines } = priced([twentyMinutes, twentyMinutes, twentyMinutes]);

    expect(lines).toMatchObject([{ quantity: '1.00', amount: '90.00' }]);
  });

  test('an increment rounds each entry up by itself', () => {
    const work = [someWork({ durationSec: 61 }), someWork({ durationSec: 720 })];

    expect(priced(work, { client: { incrementMin: 6 } }).hours).toBe('0.30');
  });

  test.each([
    [{ personRate: '120', projectRate: '100' }, '120'],
    [{ personRate: '0', projectRate: '100' }, '0'],
    [{ projectRate: '100' }, '100'],
    [{}, '90'],
  ])('with %j the rate is %s', (rates, rate) => {
    expect(priced([someWork(rates)]).lines).toMatchObject([{ rate }]);
  });

  test('one task at two rates makes two lines', () => {
    const { lines } = priced([someWork(), someWork({ personRate: '120' })]);

    expect(lines).toMatchObject([{ amount: '90.00' }, { amount: '120.00' }]);
  });

  test('one rate in two spellings makes one line', () => {
    const { lines } = priced([someWork(), someWork({ personRate: '90.00' })]);

    expect(lines).toMatchObject([{ quantity: '2.00' }]);
  });

  test('a renamed card is one line, under its latest title', () => {
    const { lines } = priced([someWork(), someWork({ task: 'Checkout flow' })]);

    expect(lines).toMatchObject([{ description: 'Checkout flow', quantity: '2.00' }]);
  });

  test('time with no card is grouped by its project and title', () => {
    const call = someWork({ cardId: null, task: 'Call' });

    const { lines } = priced([
      call,
      { ...call, projectId: 'app' },
      call,
      { ...call, task: 'Mail' },
    ]);

    expect(lines.map((line) => line.quantity)).toEqual(['2.00', '1.00', '1.00']);
  });

  test('a reworded task has its new description', () => {
    const draft = { rewordedTasks: [{ id: 'shop:checkout', description: 'Payment pages' }] };

    expect(priced([someWork()], { draft }).lines).toMatchObject([{ description: 'Payment pages' }]);
  });

  test('a task that is left out is neither charged nor billed', () => {
    const work = [someWork(), someWork({ id: 'second', cardId: 'search' })];

    const draft = priced(work, { draft: { leftOutTasks: ['shop:checkout'] } });

    expect(draft).toMatchObject({ total: '90.00', hours: '1.00', billedWork: [{ id: 'second' }] });
  });
});

describe('manual lines', () => {
  test('3 × 49.00 at 21% come to 177.87', () => {
    const draft = priced([], { draft: { manualLines: [anItem], taxPct: '21' } });

    expect(draft).toMatchObject({ subtotal: '147.00', tax: '30.87', total: '177.87' });
  });

  test('a discount is taken off before tax', () => {
    const manualLines = [{ id: 'off', kind: 'discount', description: 'Goodwill', amount: '40' }];

    const draft = priced([someWork()], { draft: { manualLines, taxPct: '10' } });

    expect(draft).toMatchObject({ subtotal: '50.00', total: '55.00' });
  });

  test('a percentage is taken off the time and the items, wherever it was added', () => {
    const tenOff = { id: 'off', kind: 'percentDiscount', description: 'Loyalty', percent: '10' };

    const { lines } = priced([someWork()], { draft: { manualLines: [tenOff, anItem] } });

    expect(lines.map((line) => line.amount)).toEqual(['90.00', '147.00', '-23.70']);
  });
});

describe('tax', () => {
  test.each(['zeroRated', 'exempt', 'reverseCharge', 'outOfScope'])('%s adds none', (taxKind) => {
    expect(priced([someWork()], { draft: { taxKind, taxPct: '20' } }).total).toBe('90.00');
  });

  test.each([
    ['reverseCharge', '', 'Reverse charge: the customer accounts for the tax.'],
    ['exempt', 'Small business, § 19 UStG', 'Small business, § 19 UStG'],
    ['standard', 'Left over', ''],
  ])('%s with the reason %j prints %j', (taxKind, taxReason, printed) => {
    expect(printedTaxReason({ taxKind, taxReason })).toBe(printed);
  });
});
