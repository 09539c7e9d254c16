import { expect, test } from 'vitest';

import { invoiceStanding, outstandingTotals, paidAmountIn, problemWith } from '../../src/index.ts';

const invoice = { total: '220.00', currency: 'EUR', dueDate: '2027-03-25', voidedAt: null };
const paymentsOf = (amounts) => amounts.map((amount) => ({ amount, paidOn: '2027-03-20' }));

test.each([
  [[], '2027-03-25', 'sent', '220.00'],
  [[], '2027-03-26', 'overdue', '220.00'],
  [['219.99'], '2027-03-26', 'overdue', '0.01'],
  [['100', '120'], '2027-03-26', 'paid', '0.00'],
  [['250'], '2027-03-20', 'paid', '0.00'],
])(
  '220.00 due on 25 March with payments of %j is, on %s, %s with %s open',
  (amounts, today, status, outstanding) => {
    expect(invoiceStanding(invoice, paymentsOf(amounts), today)).toMatchObject({
      status,
      outstanding,
    });
  },
);

test('nothing is outstanding on a void invoice', () => {
  const voided = { ...invoice, voidedAt: '2027-03-12T09:00:00.000Z' };

  expect(invoiceStanding(voided, [], '2027-04-01')).toMatchObject({
    status: 'void',
    outstanding: '0.00',
  });
});

test('outstanding amounts are added up for each currency, never across them', () => {
  const totals = outstandingTotals([
    { currency: 'EUR', status: 'sent', outstanding: '100.00' },
    { currency: 'JPY', status: 'sent', outstanding: '5000' },
    { currency: 'EUR', status: 'overdue', outstanding: '20.50' },
    { currency: 'USD', status: 'paid', outstanding: '0.00' },
  ]);

  expect(totals).toEqual([
    { currency: 'EUR', amount: '120.50', overdue: '20.50' },
    { currency: 'JPY', amount: '5000', overdue: null },
  ]);
});

test.each([
  ['0', 'EUR', 'Enter an amount above 0'],
  ['-5', 'EUR', 'Enter an amount above 0'],
  ['', 'EUR', 'Enter an amount above 0'],
  ['10.5', 'JPY', 'That has too many decimals for JPY'],
  ['10.125', 'BHD', undefined],
])('a payment of %j %s gets the message %j', (amount, currency, message) => {
  expect(problemWith(paidAmountIn(currency), amount)).toBe(message);
});
