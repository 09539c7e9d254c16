import { expect, test } from 'vitest';

import { onTwelveHourClock, problemWith, TypedDuration, TypedTime } from '../../src/index.ts';

test.each(['1:30', '01:30:00', '1.5', '1,5', '90m', ' 90 Min ', '1h30', '1h 30m', '1,5 hours'])(
  'the duration "%s" is an hour and a half',
  (typed) => {
    expect(TypedDuration(typed)).toBe(5400);
  },
);

test.each([
  ['2', 7200],
  ['.25', 900],
  [':45', 2700],
  ['0:24:37', 1477],
  ['45s', 45],
])('the duration "%s" is %i seconds', (typed, durationSec) => {
  expect(TypedDuration(typed)).toBe(durationSec);
});

test('a bare 90 gets a question, since it could be minutes or hours', () => {
  expect(problemWith(TypedDuration, '90')).toBe('Minutes or hours? Type 90m or 90h');
});

test.each(['', '0', '-1', '1:75', '1 30', 'soon'])('"%s" is no duration', (typed) => {
  expect(problemWith(TypedDuration, typed)).toBe('Enter a duration such as 1:30, 1.5 or 90m');
});

test('a duration past the limit is refused', () => {
  expect(problemWith(TypedDuration, '1001h')).toBe('Enter at most 1000 hours');
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['21h30', '21:30'],
  ['9:30\u202fPM', '21:30'],
  ['12 a.m.', '00:00'],
  ['12pm', '12:00'],
])('the time "%s" is %s', (typed, time) => {
  expect(TypedTime(typed)).toBe(time);
});

test.each(['', '25:00', '9:75', '13pm', 'noon'])('"%s" is no time', (typed) => {
  expect(problemWith(TypedTime, typed)).toBe('Enter a time such as 9:30');
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['21:30', '9:30 pm'],
])('%s is %s on a twelve-hour clock', (time, spelled) => {
  expect(onTwelveHourClock(time)).toBe(spelled);
});
