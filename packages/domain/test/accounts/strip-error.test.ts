import { inspect } from 'node:util';

import { expect, test } from 'vitest';

import { stripError } from '../../src/index.ts';

const withStack = (message: string, stack: string) => Object.assign(new Error(message), { stack });

test.each([
  ['a message', new Error('steps was 5200')],
  ['a message that looks like a stack', new Error('bad note\n    at home with 5200 (a.js:1:2)')],
  ['a property', Object.assign(new Error(), { detail: '5200' })],
  ['a code that is a sentence', Object.assign(new Error(), { code: 'got 5200' })],
  ['a cause', new Error('failed', { cause: new Error('steps was 5200') })],
  ['a thrown object', { steps: 5200 }],
  ['a thrown string', '5200 steps'],
])('a value in %s is dropped', (_place, error) => {
  expect(inspect(stripError(error), { depth: null, showHidden: true })).not.toContain('5200');
});

test('the kind and codes are kept', () => {
  const error = Object.assign(new TypeError('secret'), { code: '23505', table: 'users' });

  expect(String(stripError(error))).toBe('TypeError: code=23505 table=users');
});

test.each([
  ['V8', 'Error: secret\n', '    at save (file:///app/save.ts:3:7)'],
  ['Hermes', 'Error: secret\n', '    at save (address at index.android.bundle:1:5023)'],
  ['Safari', '', 'save@https://focus.example/index.js:3:7'],
])('a stack frame from %s is kept', (_engine, heading, frame) => {
  const { stack } = stripError(withStack('secret', heading + frame));

  expect(stack).toBe(`Error: Message withheld\n${frame}`);
});

test('an error that is its own cause is followed three times', () => {
  const error = new Error();
  error.cause = error;

  expect(stripError(error).cause.cause.cause.cause).toBeUndefined();
});
