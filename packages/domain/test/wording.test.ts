import { expect, test } from 'vitest';

import { counted } from '../src/index.ts';

test.each([
  [1, 'entry', '1 entry'],
  [2, 'entry', '2 entries'],
  [0, 'day', '0 days'],
])('%i of %s reads as %s', (count, noun, text) => {
  expect(counted(count, noun)).toBe(text);
});
