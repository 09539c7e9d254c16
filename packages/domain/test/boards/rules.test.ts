import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { placeAt, Position, problemWith, shelvesOn, withTag } from '../../src/index.ts';

test('a row lands at its index and disturbs no order, even among equal positions', () => {
  const sortKey = ({ position, id }) => `${position} ${id}`;
  const sorted = (rows) => [...rows].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const positions = fc.array(fc.constantFrom('Zz', 'a0', 'a0V', 'a1'), { maxLength: 9 });

  fc.assert(
    fc.property(positions, fc.nat(), (chosen, pick) => {
      const rows = sorted(chosen.map((position, id) => ({ id: String(id), position })));
      const index = pick % (rows.length + 1);

      const placed = new Map([...rows, ...placeAt('new', index, rows)].map((row) => [row.id, row]));

      const ids = rows.map(({ id }) => id);
      expect(sorted(placed.values()).map(({ id }) => id)).toEqual(ids.toSpliced(index, 0, 'new'));
    }),
    { seed: 1 },
  );
});

test.each(['a00', 'b1'])('%s is no position, since nothing could go beside it', (position) => {
  expect(problemWith(Position, position)).toBeDefined();
});

test('the shelves cover today, tomorrow and the days ahead', () => {
  expect(shelvesOn('2027-12-31', 14)).toEqual([
    { name: 'Today', from: '2027-12-31', to: '2027-12-31' },
    { name: 'Tomorrow', from: '2028-01-01', to: '2028-01-01' },
    { name: 'Next 14 days', from: '2028-01-01', to: '2028-01-14' },
  ]);
});

test("a typed tag takes the board's spelling", () => {
  expect(withTag(['Bug'], ' design ', ['Design'])).toEqual(['Bug', 'Design']);
});

test('a tag is not added twice', () => {
  expect(withTag(['Bug'], 'BUG', [])).toEqual(['Bug']);
});
