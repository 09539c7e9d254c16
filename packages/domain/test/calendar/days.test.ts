import { expect, test } from 'vitest';

import { boundsOf, dayOf, DayRange } from '../../src/index.ts';

test('an instant belongs to the day that the time zone has then', () => {
  expect(dayOf('2026-03-09T06:30:00.000Z', 'America/Los_Angeles')).toBe('2026-03-08');
});

test('a range over a clock change ends at the local midnight', () => {
  expect(boundsOf({ from: '2026-03-02', to: '2026-03-08' }, 'America/Los_Angeles')).toEqual({
    start: '2026-03-02T08:00:00.000Z',
    end: '2026-03-09T07:00:00.000Z',
  });
});

test('a day whose midnight is skipped starts at its first hour', () => {
  expect(boundsOf({ from: '2026-09-06', to: '2026-09-06' }, 'America/Santiago').start).toBe(
    '2026-09-06T04:00:00.000Z',
  );
});

test.each([
  ['2028-01-01', '2028-12-31', true],
  ['2028-01-01', '2029-01-01', false],
  ['2027-03-02', '2027-03-01', false],
])('a range from %s to %s is allowed: %s', (from, to, isAllowed) => {
  expect(DayRange.allows({ from, to })).toBe(isAllowed);
});
