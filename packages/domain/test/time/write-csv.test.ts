import { expect, test } from 'vitest';

import { writeCsv } from '../../src/index.ts';

const cellFor = (text: string) => writeCsv(['task'], [[text]]).slice('\ufefftask\r\n'.length, -2);

test('the file starts with a byte order mark', () => {
  const bytes = Buffer.from(writeCsv(['task'], [['Çağrı']]));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['Çağrı', 'Çağrı'],
  ['Say "hi", twice', '"Say ""hi"", twice"'],
  ['-12.50', '-12.50'],
])('%s stays intact', (text, cell) => {
  expect(cellFor(text)).toBe(cell);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['-review', `"'-review"`],
  ['-1+2', `"'-1+2"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  [' +1', `"' +1"`],
  ['=1+\n1', `"'=1+\n1"`],
])('%j stays text in a spreadsheet', (text, cell) => {
  expect(cellFor(text)).toBe(cell);
});
