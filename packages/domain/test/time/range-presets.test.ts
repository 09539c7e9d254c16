import { expect, test } from 'vitest';

import { rangePresets } from '../../src/index.ts';

test.each([
  ['Monday', 1, { from: '2027-03-08', to: '2027-03-14' }],
  ['Sunday', 0, { from: '2027-03-14', to: '2027-03-20' }],
  ['Saturday', 6, { from: '2027-03-13', to: '2027-03-19' }],
])('the week of a Sunday, where weeks start on %s', (_, firstWeekday, week) => {
  expect(rangePresets('2027-03-14', firstWeekday).thisWeek).toEqual(week);
});

test.each([
  ['2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['2027-01-01', { from: '2026-12-01', to: '2026-12-31' }],
])('last month, on %s', (today, month) => {
  expect(rangePresets(today, 1).lastMonth).toEqual(month);
});
