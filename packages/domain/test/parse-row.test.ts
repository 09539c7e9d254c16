import { expect, test } from 'vitest';

import { parseRow } from '../src/index.ts';

test('a row with a thousand problems gets a short message', () => {
  expect(() => parseRow('cards', { tags: Array(1000).fill(1) })).toThrow(/^.{1,500}$/s);
});
