import { describe, expect, test } from 'vitest';

import {
  clientForm,
  fieldsChangedFrom,
  numberingForm,
  problemWith,
  projectForm,
} from '../../src/index.ts';

const aTypedClient = (fields) => ({
  name: 'Paper Otter',
  billingEmail: '',
  address: '',
  country: null,
  taxId: '',
  currency: 'EUR',
  defaultRate: '80',
  incrementMin: 0,
  taxKind: 'standard',
  taxPct: '0',
  paymentTermsDays: '14',
  ...fields,
});

const aTypedProject = (fields) => ({
  name: 'Storefront',
  color: 0,
  isBillable: true,
  clientId: null,
  hourlyRate: '',
  personRates: {},
  ...fields,
});

describe('the client form', () => {
  test.each([
    ['defaultRate', '80,50', '80.50'],
    ['defaultRate', '1.200', '1200'],
    ['defaultRate', '80 €', '80'],
    ['defaultRate', '٨٠٫٥', '80.5'],
    ['taxPct', '7,7', '7.7'],
    ['taxPct', '19 %', '19'],
    ['billingEmail', ' Pay@Otter.example ', 'pay@otter.example'],
    ['billingEmail', ' ', null],
    ['paymentTermsDays', ' 30', 30],
    ['name', ' Otter ', 'Otter'],
  ])('on a German phone, reads the %s %j as %j', (field, typed, expected) => {
    expect(clientForm(',').assert(aTypedClient({ [field]: typed }))[field]).toBe(expected);
  });

  test.each([
    ['name', ' ', 'Enter a name'],
    ['defaultRate', '-5', 'Enter a rate of 0 or more'],
    ['defaultRate', '', 'Enter a rate of 0 or more'],
    ['defaultRate', '80€50', 'Enter a rate of 0 or more'],
    ['defaultRate', 'eighty', 'Enter a rate of 0 or more'],
    ['billingEmail', 'pay@', 'Enter an email address such as name@example.com'],
    ['taxPct', '101', 'Enter a percentage from 0 to 100'],
    ['paymentTermsDays', '', 'Enter a whole number from 0 to 365'],
    ['paymentTermsDays', '366', 'Enter a whole number from 0 to 365'],
  ])('refuses the %s %j', (field, typed, message) => {
    expect(problemWith(clientForm('.'), aTypedClient({ [field]: typed }))).toBe(message);
  });
});

describe('the project form', () => {
  test('reads a blank rate as none, and 0 as a rate', () => {
    const typed = aTypedProject({ hourlyRate: '', personRates: { theo: '0' } });

    expect(projectForm('.').assert(typed)).toMatchObject({
      hourlyRate: null,
      personRates: { theo: '0' },
    });
  });

  test('refuses a rate that is no number', () => {
    const typed = aTypedProject({ personRates: { theo: 'lots' } });

    expect(problemWith(projectForm('.'), typed)).toBe(
      'Enter a rate of 0 or more, or leave it blank',
    );
  });
});

test.each([
  ['INV-', '12', 'INV-0012 is already issued. Enter 13 or more'],
  ['INV-', '0013', undefined],
  ['2027/', '1', undefined],
  ['2027/', '0', 'Enter a whole number from 1 to 999999999'],
])(
  'after INV-0012, the problem with %s%s as next number is %j',
  (invoicePrefix, nextInvoiceNumber, problem) => {
    const form = numberingForm([{ prefix: 'INV-', sequence: 12 }]);

    expect(problemWith(form, { invoicePrefix, nextInvoiceNumber })).toBe(problem);
  },
);

test('a form saves only the fields that differ from when it opened', () => {
  expect(fieldsChangedFrom({ name: 'Otter', taxId: '' }, { name: 'Otter', taxId: 'IE1' })).toEqual({
    taxId: 'IE1',
  });
});
