import { expect, test } from 'vitest';

import { repricedSec } from '../../src/index.ts';

const client = { currency: 'EUR', defaultRate: '80' };
const unbilled = [
  { durationSec: 100, client, projectRate: null, personRate: null },
  { durationSec: 20, client, projectRate: '90', personRate: null },
  { durationSec: 3, client, projectRate: '90', personRate: '120' },
];

test("a client's rate reprices only time with no rate of its own", () => {
  expect(repricedSec(unbilled, () => ({ client: { ...client, defaultRate: '85' } }))).toBe(100);
});

test("a project's rate leaves time with a person's rate alone", () => {
  expect(repricedSec(unbilled, () => ({ projectRate: '95' }))).toBe(120);
});

test('another currency reprices all of the time', () => {
  expect(repricedSec(unbilled, () => ({ client: { ...client, currency: 'USD' } }))).toBe(123);
});

test('the same rate spelled another way reprices nothing', () => {
  expect(repricedSec(unbilled, () => ({ client: { ...client, defaultRate: '80.00' } }))).toBe(0);
});
