import { type } from '../fields.ts';
import { MAX_SESSION_SEC } from './records.ts';

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;

/** Each captures hours, minutes and seconds, in that order. */
const SPELLINGS = [
  new RegExp(`^${NUMBER}$`),
  /^(\d*):([0-5]\d)(?::([0-5]\d))?h?$/,
  /^(\d+)h([0-5]\d)$/,
  new RegExp(
    `^(?:${NUMBER}(?:h|hrs?|hours?))?(?:${NUMBER}(?:m|mins?|minutes?))?(?:(\\d+)(?:s|secs?))?$`,
  ),
];

/** A whole number with no unit is hours, but above this it is as likely to be minutes. */
const MOST_BARE_HOURS = 12;

/** Reads 1:30, 1.5, 1,5, 90m or 1h 30m as seconds. */
export const TypedDuration = type('string').pipe((typed, context) => {
  const compact = typed
    .toLowerCase()
    .replace(/\s*(\D)\s*/g, '$1')
    .trim()
    .replaceAll(',', '.');
  if (/^\d+$/.test(compact) && Number(compact) > MOST_BARE_HOURS) {
    return context.error({ message: `Minutes or hours? Type ${compact}m or ${compact}h` });
  }

  const match = SPELLINGS.map((spelling) => spelling.exec(compact)).find(Boolean);
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  const durationSec = Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));

  if (durationSec < 1) {
    return context.error({ message: 'Enter a duration such as 1:30, 1.5 or 90m' });
  }
  if (durationSec > MAX_SESSION_SEC) {
    return context.error({ message: `Enter at most ${MAX_SESSION_SEC / 3600} hours` });
  }
  return durationSec;
});
