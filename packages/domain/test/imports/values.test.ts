import { describe, expect, test } from 'vitest';

import { aReport, entryWith, read } from './files.ts';

const onDates = (...dates) => aReport(...dates.map((date) => ({ 'Start Date': date })));
const daysOf = ({ entries }) => entries.map((entry) => entry.day);

describe('dates', () => {
  test('03/04/2026 and 18/04/2026 in one file are both in April', () => {
    expect(daysOf(read(onDates('03/04/2026', '18/04/2026')))).toEqual(['2026-04-03', '2026-04-18']);
  });

  test('with only dates such as 03/04/2026, the user is asked which comes first', () => {
    expect(read(onDates('03/04/2026', '05/04/2026'))).toMatchObject({
      entries: [],
      question: { about: 'dateOrder', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
    });
  });

  test('the user’s answer settles the order', () => {
    expect(daysOf(read(onDates('03/04/2026'), { dateOrder: 'monthFirst' }))).toEqual([
      '2026-03-04',
    ]);
  });

  test('a file that shows both orders is asked about', () => {
    const { question } = read(onDates('18/04/2026', '04/18/2026', '03/04/2026'));

    expect(question?.about).toBe('dateOrder');
  });

  test.each([
    ['7/27/22', '2022-07-27'],
    ['04/04/2026', '2026-04-04'],
    ['03.04.2026', '2026-04-03'],
    ['2026/3/4', '2026-03-04'],
    ['04-Mar-26', '2026-03-04'],
    ['March 4, 2026', '2026-03-04'],
    ['2026-03-04 00:00:00', '2026-03-04'],
    ['46085', '2026-03-04'],
  ])('%s is %s, with no question', (date, day) => {
    expect(daysOf(read(onDates(date)))).toEqual([day]);
  });
});

describe('times', () => {
  test.each([
    ['12:05:09 AM', '2026-03-17T23:05:09.000Z'],
    ['12:05 pm', '2026-03-18T11:05:00.000Z'],
    ['1:00\u202fPM', '2026-03-18T12:00:00.000Z'],
    ['13.00.00', '2026-03-18T12:00:00.000Z'],
  ])('%s in Berlin is %s', (time, start) => {
    expect(entryWith({ 'Start Time': time }).start).toBe(start);
  });

  test('a start after the clocks have gone forward is in summer time', () => {
    expect(entryWith({ 'Start Date': '2026-03-29' }).start).toBe('2026-03-29T07:00:00.000Z');
  });
});

describe('durations', () => {
  test('01:11:00 beside a decimal 1.18 is 4,260 s', () => {
    const entry = entryWith({ 'Duration (h)': '01:11:00', 'Duration (decimal)': '1.18' });

    expect(entry.durationSec).toBe(4260);
  });

  test.each([
    ['3:30', 12_600],
    ['0.50', 1800],
    ['3,5', 12_600],
    ['1,250', 4500],
    ['18:25 min', 1105],
    ['４．５', 16_200],
    ['45 sec', 45],
    ['1h 30m', 5400],
    ['12:30:00 AM', 1800],
  ])('%s is %i s', (duration, durationSec) => {
    expect(entryWith({ 'Duration (h)': duration }).durationSec).toBe(durationSec);
  });

  test('with no duration, an end before the start is on the next day', () => {
    const entry = entryWith({ 'Duration (h)': '', 'Start Time': '23:30', 'End Time': '00:30' });

    expect(entry.durationSec).toBe(3600);
  });

  test('with no duration, the hour that the clocks skip is not counted', () => {
    const times = { 'Start Date': '2026-03-29', 'Start Time': '01:00', 'End Time': '04:00' };

    expect(entryWith({ ...times, 'Duration (h)': '' }).durationSec).toBe(7200);
  });
});

test('an invoice number marks an entry as invoiced', () => {
  expect(entryWith({ 'Invoice ID': 'INV-17' }).isInvoiced).toBe(true);
});

test('a description too long for a title is kept whole in the note', () => {
  expect(entryWith({ Description: 'a'.repeat(300) })).toMatchObject({
    task: `${'a'.repeat(199)}…`,
    note: 'a'.repeat(300),
  });
});

test.each([
  [{ 'Start Date': '' }, 'It has no date.'],
  [{ 'Start Date': '2026-02-30' }, '“2026-02-30” is not a date.'],
  [{ 'Start Time': '25:00' }, '“25:00” is not a time such as 13:30.'],
  [{ 'Duration (h)': '#VALUE!' }, '“#VALUE!” is not a duration such as 1:30 or 1.5.'],
  [{ 'Duration (h)': '' }, 'It has no duration.'],
  [{ 'Duration (h)': '00:00:00' }, 'It has no time on it.'],
  [{ 'Duration (h)': '-1.5' }, 'Its time is negative. Shorten the entry that it corrects.'],
  [{ 'Duration (h)': '1001' }, 'It is longer than 1000 hours.'],
  [
    { 'Duration (h)': '90', 'End Time': '10:30' },
    '90 hours do not fit between its start and end. Match the column as Minutes.',
  ],
  [{ Billable: 'Perhaps' }, '“Perhaps” is not yes or no.'],
  [{ Stray: 'x' }, 'It has more cells than the header has columns.'],
])('a row with %o is left out with its number and the reason', (cells, reason) => {
  const found = read(aReport({ Billable: 'Yes' }, { Billable: 'Yes', ...cells }));

  expect(found).toMatchObject({ entries: [{ row: 2 }], problems: [{ row: 3, reason }] });
});
