import { type } from '../fields.ts';

const SPELLING = /^(\d{1,2})(?:[:.h ]?([0-5]\d))? ?(?:([ap])\.? ?m?\.?)?$/;

/** Reads 9, 930, 9.30, 21:30 or 9:30 pm as a time of day such as 21:30. */
export const TypedTime = type('string').pipe((typed, context) => {
  const spaced = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  const [, typedHour, minutes = '00', half] = SPELLING.exec(spaced) ?? [];
  const hour = Number(typedHour);

  const isOnTheClock = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isOnTheClock) return context.error({ message: 'Enter a time such as 9:30' });

  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
});

/** 21:30 as 9:30 pm. */
export function onTwelveHourClock(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
