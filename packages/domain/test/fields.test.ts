import { expect, test } from 'vitest';

import { Instant, TimeZone, Title } from '../src/index.ts';

test('a title is measured in characters, not in UTF-16 units', () => {
  expect([Title.allows('🍅'.repeat(200)), Title.allows('🍅'.repeat(201))]).toEqual([true, false]);
});

test.each(['', '  ', 'a\0b', 'half \ud83c'])('%j is no title', (title) => {
  expect(Title.allows(title)).toBe(false);
});

test.each(['2027-02-30T09:00:00.000Z', '2027-03-11T09:00:00Z', '2027-03-11T25:00:00.000Z'])(
  '%s is no instant',
  (value) => {
    expect(Instant.allows(value)).toBe(false);
  },
);

test('a time zone must exist', () => {
  expect([TimeZone.allows('America/Port-au-Prince'), TimeZone.allows('Mars/Olympus')]).toEqual([
    true,
    false,
  ]);
});
