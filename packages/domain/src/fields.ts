// The configuration only takes effect when it loads before arktype itself.
import './schema-config.ts';

import { type } from 'arktype';

export { type };

/** Lower case only: ids are compared as text, and are part of scope names. */
export const Id = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).describe('an id');

/** A moment in UTC, spelled as `toISOString` spells it, so that text order is time order. */
export const Instant = type(/^(?:19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/)
  .narrow((value) => new Date(value).toJSON() === value)
  .describe('a time such as 2027-03-11T09:00:00.000Z');
export type Instant = string;

/** A day on the calendar, such as 2027-03-11, in no particular time zone. */
export const Day = type('string.date.iso.date')
  .narrow((day) => day >= '1900' && day < '3000')
  .configure({ message: 'Choose a date' });
export type Day = string;

export const Email = type('string.email <= 254').configure({
  message: 'Enter an email address such as name@example.com',
});

export const TimeZone = type(/^[A-Za-z][\w+/-]{0,63}$/)
  .narrow(isKnownTimeZone)
  .configure({ message: 'Choose a time zone such as Europe/Berlin' });

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function wholeNumber(min: number, max: number) {
  return type('number.integer')
    .atLeast(min)
    .atMost(max)
    .configure({ message: `Enter a whole number from ${min} to ${max}` });
}

/** Matches half of a surrogate pair: in Unicode mode a whole pair is one other code point. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Text of at most `maxLength` code points that PostgreSQL can store. It may be empty. */
export function text(maxLength: number) {
  return type('string').narrow((value, context) => {
    if (value.length > maxLength && Array.from(value).length > maxLength) {
      return context.reject({ message: `Use at most ${maxLength} characters` });
    }
    if (value.includes('\0') || LONE_SURROGATE.test(value)) {
      return context.reject({ message: 'Remove the character that cannot be saved' });
    }
    return true;
  });
}

export function requiredText(maxLength: number, messageWhenBlank: string) {
  return text(maxLength).narrow(
    (value, context) => value.trim() !== '' || context.reject({ message: messageWhenBlank }),
  );
}

export const MAX_NAME_LENGTH = 120;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 20_000;

export const Name = requiredText(MAX_NAME_LENGTH, 'Enter a name');
export const Title = requiredText(MAX_TITLE_LENGTH, 'Enter a title');
export const Note = text(MAX_NOTE_LENGTH);

/** What to show beside a field whose value fails its schema. Undefined when it passes. */
export function problemWith(
  schema: (value: unknown) => unknown,
  value: unknown,
): string | undefined {
  const result = schema(value);
  return result instanceof type.errors ? result.issues[0]?.message : undefined;
}
