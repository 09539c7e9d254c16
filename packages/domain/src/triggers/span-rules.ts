import { addDays, dayOf, instantAt } from '../calendar/days.ts';
import { addMs, earlierOf, HOUR_MS, laterOf, msBetween } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import type { HealthSpan } from './health-data.ts';

const PROMPT_WITHIN_MS = 3 * HOUR_MS;
const NIGHT_STARTS = '18:00';

/** When a waking or a workout's end must lie to prompt: lately, and since the trigger was made. */
export function promptWindow(now: Instant, createdAt: Instant): HealthSpan {
  return { start: laterOf(createdAt, addMs(now, -PROMPT_WITHIN_MS)), end: now };
}

/** Only the last span counts, since an earlier stage of sleep ends without anyone waking. */
export function lastSpanEndsIn(spans: HealthSpan[], window: HealthSpan): boolean {
  if (spans.length === 0) return false;

  const lastEnd = spans.map((span) => span.end).reduce(laterOf);
  return lastEnd >= window.start && lastEnd <= window.end;
}

/** The sleep that counts towards today's goal. */
export function sleepWindow(now: Instant, timeZone: string): HealthSpan {
  const yesterday = addDays(dayOf(now, timeZone), -1);
  return { start: instantAt(yesterday, NIGHT_STARTS, timeZone), end: now };
}

/** Whether the spans fill this much of the window. What a phone and a watch both saw counts once. */
export function spansFill(spans: HealthSpan[], window: HealthSpan, durationMs: number): boolean {
  const inOrder = [...spans].sort((first, second) => msBetween(second.start, first.start));

  let filledMs = 0;
  let countedUntil = window.start;
  for (const span of inOrder) {
    const start = laterOf(span.start, countedUntil);
    const end = earlierOf(span.end, window.end);
    if (end <= start) continue;

    filledMs += msBetween(start, end);
    countedUntil = end;
  }
  return filledMs >= Math.round(durationMs);
}
