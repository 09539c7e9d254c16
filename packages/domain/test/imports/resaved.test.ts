import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { aReport, fixture, read } from './files.ts';

const rowsOf = (text) => Papa.parse(text, { skipEmptyLines: true }).data;
const withSeparator = (delimiter) => (text) =>
  Papa.unparse(rowsOf(text), { delimiter, quotes: true });
const withoutRowNumbers = (text) => read(text).entries.map(({ row, ...entry }) => entry);

const RESAVES = {
  semicolons: withSeparator(';'),
  tabs: withSeparator('\t'),
  'a space after each comma': withSeparator(', '),
  'a byte order mark and Windows line ends': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'CR alone': (text) => text.replaceAll('\n', '\r'),
  'headers in capitals': (text) => text.replace(/^.*/, (header) => header.toUpperCase()),
  'empty rows': (text) => `\n${text.replace('\n', '\n\n,,,\n')}\n \n`,
  'a title above the header': (text) => `Time report\nClient,All\nFrom,2026-03-01\n\n${text}`,
  'columns in reverse': (text) => Papa.unparse(rowsOf(text).map((row) => row.reverse())),
  'the header repeated': (text) => text + text.split('\n')[0],
  'wide brackets and long dashes': (text) =>
    text.replaceAll('(', '（').replaceAll(')', '）').replaceAll(' - ', ' – '),
  'accents as separate characters': (text) => text.normalize('NFD'),
};

describe.each(['toggl.csv', 'clockify.csv', 'harvest.csv', 'harvest-older.csv'])('%s', (name) => {
  test.each(Object.entries(RESAVES))('gives the same entries with %s', (_change, resave) => {
    expect(withoutRowNumbers(resave(fixture(name)))).toEqual(withoutRowNumbers(fixture(name)));
  });
});

test('rows are numbered as a spreadsheet shows them', () => {
  expect(read(`Title\n\n${aReport({})}`).entries[0].row).toBe(4);
});

test('a long file with notes that span lines loses and doubles no row', () => {
  const tasks = Array.from({ length: 3000 }, (_, index) => `Task ${index}`);
  const text = aReport(...tasks.map((task) => ({ Description: `${task}\n${'x,'.repeat(40)}` })));

  expect(read(text).entries.map((entry) => entry.task)).toEqual(tasks);
});

test('a quotation mark that never closes stops the reading, and names its row', () => {
  expect(() => read(`${aReport({})}\n"Shop,Checkout,2026-03-18`)).toThrow(/^Row 3 has a quotation/);
});

test('a file of more than 100,000 rows is refused', () => {
  const text = `Day,Spent\n${'2026-03-18,1\n'.repeat(100_001)}`;

  expect(() => read(text)).toThrow(/more than 100,000 rows/);
});
