import { expect, test } from 'vitest';

import { readConfig } from '../src/config.ts';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/focus',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://focus.example',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@focus.example',
  FILES_DIR: 'files',
};

test('every missing setting is named at once', () => {
  expect(() => readConfig({})).toThrow(
    /DATABASE_URL: is not set.+TOKEN_SECRET.+PUBLIC_URL.+SMTP_URL.+MAIL_FROM.+FILES_DIR/s,
  );
});

test.each([
  ['TOKEN_SECRET', 'short', 'must be at least 32 characters long'],
  ['FILES_DIR', ' ', 'is not set'],
  ['PUBLIC_URL', 'focus.example', 'must be an http(s) address'],
  ['PUBLIC_URL', 'https://focus.example/app', 'must have no path'],
  ['PORT', 'eighty', 'must be a number up to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
  ['HOURLY_CODES_PER_ADDRESS', '0', 'must be a whole number from 1 up'],
])('%s=%s %s', (name, value, problem) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(`${name}: ${problem}`);
});

test('an address is the same with capitals and a closing slash', () => {
  const config = readConfig({ ...SETTINGS, PUBLIC_URL: 'https://Focus.example/' });

  expect(config.PUBLIC_URL).toBe('https://focus.example');
});

test('no proxy is trusted unless one is named', () => {
  expect(readConfig(SETTINGS).TRUSTED_PROXIES).toEqual([]);
});
