import { expect, test } from 'vitest';

import {
  draftFingerprint,
  formatInvoiceNumber,
  InvoiceEmailForm,
  invoiceFileName,
  periodBetween,
  problemWith,
  problemWithIssuing,
} from '../../src/index.ts';
import { aDraft, priced, someWork } from './builders.ts';

const fingerprintOf = (work, draft = {}) => draftFingerprint(aDraft(), priced(work, { draft }));
const problemOf = (work, draft = {}) =>
  problemWithIssuing(aDraft(draft), priced(work, { draft }), '2027-03-11');
const many = (length: number, fieldsAt = () => ({})) =>
  Array.from({ length }, (_, index) => someWork(fieldsAt(index)));

test('other sessions with the same total have another fingerprint', () => {
  expect(fingerprintOf([someWork({ id: 'second' })])).not.toBe(fingerprintOf([someWork()]));
});

test('the same sessions with another total have another fingerprint', () => {
  expect(fingerprintOf([someWork()], { taxPct: '10' })).not.toBe(fingerprintOf([someWork()]));
});

test('a session of another length with the same total has another fingerprint', () => {
  const [before, after] = [3600, 3601].map((durationSec) => [someWork({ durationSec })]);

  expect(fingerprintOf(after)).not.toBe(fingerprintOf(before));
});

test('a draft that is due on the day of issue can be issued', () => {
  expect(problemOf([someWork()], { dueDate: '2027-03-11' })).toBeUndefined();
});

test('a draft that was due before the day of issue cannot', () => {
  expect(problemOf([someWork()], { dueDate: '2027-03-10' })).toMatch('The due date has passed');
});

test('a draft with every task left out cannot be issued', () => {
  expect(problemOf([someWork()], { leftOutTasks: ['shop:checkout'] })).toMatch('nothing to bill');
});

test('a total below zero cannot be issued', () => {
  const manualLines = [{ id: 'off', kind: 'discount', description: 'Goodwill', amount: '90.01' }];

  expect(problemOf([someWork()], { manualLines })).toMatch('The discounts come to more');
});

test('2,001 lines are refused', () => {
  const work = many(2001, (index) => ({ cardId: String(index) }));

  expect(problemOf(work)).toMatch('at most 2000 lines');
});

test('a time list of 3,001 entries is refused', () => {
  expect(problemOf(many(3001), { hasTimeList: true })).toMatch('at most 3000 entries');
});

test('a period reaches back 366 days at most', () => {
  expect(periodBetween('2020-01-01', '2027-03-11')).toEqual({
    from: '2026-03-11',
    to: '2027-03-11',
  });
});

test.each([
  [1, 'INV-0001'],
  [12345, 'INV-12345'],
])('invoice %i is numbered %s', (sequence, number) => {
  expect(formatInvoiceNumber('INV-', sequence)).toBe(number);
});

test.each([
  ['2027/0001', '2027-0001.pdf'],
  ['../0001', '0001.pdf'],
  ['Счёт 0001', 'Счёт-0001.pdf'],
])('the file of %s is %s', (number, name) => {
  expect(invoiceFileName(number)).toBe(name);
});

const anEmailWithCc = (ccEmails: string) => ({
  kind: 'invoice',
  recipient: 'billing@otter.example',
  message: '',
  ccEmails,
});

test('copies may be parted by commas, semicolons or spaces, in any letter case', () => {
  const { ccEmails } = InvoiceEmailForm(
    anEmailWithCc('A@x.example; b@x.example,c@x.example a@x.example,'),
  );

  expect(ccEmails).toEqual(['a@x.example', 'b@x.example', 'c@x.example']);
});

test('a malformed copy is named', () => {
  expect(problemWith(InvoiceEmailForm, anEmailWithCc('a@x.example, theo'))).toBe(
    '“theo” is not an email address',
  );
});
