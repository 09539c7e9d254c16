import { describe, expect, test } from 'vitest';

import { TIMESHEET_CSV_HEADER, timesheetCsvRow, writeCsv } from '../../src/index.ts';
import { fixture, read } from './files.ts';

test.each([
  ['toggl.csv', 'toggl', [3601, 1105, 3629]],
  ['toggl-short.csv', 'toggl', [5400, 1200]],
  ['clockify.csv', 'clockify', [4260, 350_194]],
  ['harvest.csv', 'harvest', [16_200, 900, 3600]],
  ['harvest-older.csv', 'harvest', [36, 5400]],
])('%s is recognised by its content and read whole', (name, source, durations) => {
  const entries = durations.map((durationSec) => ({ durationSec }));

  expect(read(fixture(name))).toMatchObject({ source, entries, problems: [] });
});

describe('Toggl', () => {
  test('the description names the work where there is no task', () => {
    expect(read(fixture('toggl.csv')).entries[0]).toMatchObject({
      row: 2,
      start: '2026-03-04T09:23:52.000Z',
      client: 'Café Müller',
      project: 'Storefront',
      task: 'Checkout, step two',
      note: '',
      person: 'Mara Quinn',
      email: 'mara@example.com',
      isBillable: true,
    });
  });

  test('beside a task, the description and the tags are the note', () => {
    const [, entry] = read(fixture('toggl.csv')).entries;

    expect(entry).toMatchObject({ task: 'Design', note: 'Second draft\nTags: urgent' });
  });

  test('a dash is an empty value', () => {
    const [, entry] = read(fixture('toggl-short.csv')).entries;

    expect(entry).toMatchObject({ project: 'No project', task: 'No description', note: '' });
  });
});

describe('Harvest', () => {
  test('one person’s entries of a day follow one another from 09:00', () => {
    const [first, second] = read(fixture('harvest.csv')).entries;

    expect([first.start, second.start]).toEqual([
      '2026-03-04T08:00:00.000Z',
      '2026-03-04T12:30:00.000Z',
    ]);
  });

  test('a note that spans lines is one row', () => {
    expect(read(fixture('harvest.csv')).entries).toMatchObject([
      { row: 2, note: 'Cup sleeves,\nsecond round' },
      { row: 3 },
      { row: 4 },
    ]);
  });

  test('an older file’s words and decimal commas are understood', () => {
    expect(read(fixture('harvest-older.csv')).entries).toMatchObject([
      { isBillable: true, rate: '2000', currency: 'DKK' },
      { isBillable: false },
    ]);
  });
});

test.each(['Çağrı', '=1+1', '-review', '-', '@home', "'tis done", 'a "b"; c, d'])(
  'our own CSV gives back an entry with the task %s',
  (task) => {
    const entry = { start: '2026-01-31T22:30:07.000Z', durationSec: 3601, task };
    const names = { projectName: '+Shop', clientName: null, personName: 'Mara', isBilled: true };
    const row = timesheetCsvRow({ ...entry, ...names }, 'Europe/Berlin');

    expect(read(writeCsv(TIMESHEET_CSV_HEADER, [row]))).toMatchObject({
      source: 'focus',
      entries: [{ ...entry, project: '+Shop', client: '', person: 'Mara', isInvoiced: true }],
    });
  },
);

describe('headers that no format has', () => {
  const GERMAN = 'Stundenzettel\n\nDatum;Projekt;Stunden;Abrechenbar\n18.03.2026;Laden;1,5;Nein\n';

  test('the user is asked to match the columns, with a value of each', () => {
    expect(read(GERMAN)).toMatchObject({
      question: { about: 'columns' },
      entries: [],
      headers: [{ name: 'Datum', sample: '18.03.2026' }, {}, {}, { name: 'Abrechenbar' }],
    });
  });

  test('commas in the values are not taken for the separator', () => {
    const { headers } = read('Datum;Notiz\n18.03.2026;Logo, Farben, Schrift');

    expect(headers).toMatchObject([{ name: 'Datum' }, { name: 'Notiz' }]);
  });

  test('matched columns are read like any others', () => {
    const { entries } = read(GERMAN, {
      columns: { date: 0, project: 1, duration: 2, billable: 3 },
    });

    expect(entries).toMatchObject([
      { day: '2026-03-18', project: 'Laden', durationSec: 5400, isBillable: false },
    ]);
  });

  test('a column of minutes is not read as hours', () => {
    const { entries } = read('Day,Spent\n2026-03-18,90', { columns: { date: 0, minutes: 1 } });

    expect(entries[0].durationSec).toBe(5400);
  });

  test('a date and a time in one cell are both read', () => {
    const text = 'From,To\n2026-03-18 00:00,2026-03-19 01:00';

    expect(read(text, { columns: { date: 0, endTime: 1 } }).entries).toMatchObject([
      { start: '2026-03-17T23:00:00.000Z', durationSec: 90_000 },
    ]);
  });
});

test.each([
  ['a summary report', 'Project,Client,Duration\nShop,Acme,12:30:00', /detailed report/],
  ['a summary with a round amount', 'Project,Hours,Amount\nShop,450,45000', /detailed report/],
  ['a weekly report', 'Project,2026-03-02,2026-03-03\nShop,1:00,2:00', /detailed/],
  ['Trello’s CSV', 'Card ID,Card Name,Start Date\nc1,Footer,2026-03-18', /as JSON/],
  ['an empty file', '', /detailed time report as CSV/],
  ['a report with no rows', fixture('toggl.csv').split('\n')[0], /no entries/],
])('%s gets a message that says what to export', (_kind, text, message) => {
  expect(() => read(text)).toThrow(message);
});
