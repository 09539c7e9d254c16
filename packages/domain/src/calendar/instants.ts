import type { Instant } from '../fields.ts';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The present, in milliseconds since 1970. Entry points hand in `Date`. */
export interface Clock {
  now(): number;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMs(instant: Instant, durationMs: number): Instant {
  return toInstant(Date.parse(instant) + durationMs);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function earlierOf(first: Instant, second: Instant): Instant {
  return first < second ? first : second;
}

export function laterOf(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}
