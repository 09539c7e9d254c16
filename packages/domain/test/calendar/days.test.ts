import { expect, test } from 'vitest';

import { boundsOf, dayOf, DayRange, instantAt, wallClockOf } from '../../src/index.ts';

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
  ['Europe/Berlin', '2027-03-28T00:59:59.000Z', '2027-03-28T01:59:59'],
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z', '2027-03-28T03:00:00'],
  ['Pacific/Auckland', '2027-09-25T13:30:00.000Z', '2027-09-26T01:30:00'],
  ['America/Nuuk', '2027-03-28T01:30:00.000Z', '2027-03-28T00:30:00'],
  ['Asia/Kathmandu', '2027-03-11T20:00:00.000Z', '2027-03-12T01:45:00'],
])('in %s, %s and the clock reading %s are the same moment', (timeZone, instant, reading) => {
  expect(wallClockOf(instant, timeZone)).toBe(reading);
  expect(instantAt(...reading.split('T'), timeZone)).toBe(instant);
});

test.each([
  ['2028-01-01', '2028-12-31', true],
  ['2028-01-01', '2029-01-01', false],
  ['2027-03-02', '2027-03-01', false],
])('a range from %s to %s is allowed: %s', (from, to, isAllowed) => {
  expect(DayRange.allows({ from, to })).toBe(isAllowed);
});
