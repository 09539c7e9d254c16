import { addDays, dayOf, instantAt } from '../calendar/days.ts';
import { addMs, msBetween } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import type { HealthSpan, Pulse } from './health-data.ts';

const USUAL_OVER_DAYS = 14;
const HIGH_BY_BPM = 5;

/** Samples in both halves of the window show that the rate stayed there, and was no brief spike. */
export function heartRateStays(
  { type, bpm }: { type: 'hrAbove' | 'hrBelow'; bpm: number },
  pulses: Pulse[],
  window: HealthSpan,
): boolean {
  const inWindow = pulsesIn(pulses, window);
  const middle = addMs(window.start, msBetween(window.start, window.end) / 2);

  return (
    inWindow.some((pulse) => pulse.at < middle) &&
    inWindow.some((pulse) => pulse.at >= middle) &&
    inWindow.every((pulse) => (type === 'hrAbove' ? pulse.bpm > bpm : pulse.bpm < bpm))
  );
}

/** Today, and the days that say what is usual. */
export function restingRateWindow(now: Instant, timeZone: string): HealthSpan {
  const firstDay = addDays(dayOf(now, timeZone), -USUAL_OVER_DAYS);
  return { start: instantAt(firstDay, '00:00', timeZone), end: now };
}

/** A watch revises its estimate through the day, so each day counts with its last one. */
export function isRestingRateHigh(
  pulses: Pulse[],
  { now, timeZone }: { now: Instant; timeZone: string },
): boolean {
  const bpmByDay = new Map(
    pulsesIn(pulses, restingRateWindow(now, timeZone))
      .sort((first, second) => msBetween(second.at, first.at))
      .map(({ at, bpm }) => [dayOf(at, timeZone), bpm]),
  );

  const today = dayOf(now, timeZone);
  const todayBpm = bpmByDay.get(today);
  bpmByDay.delete(today);
  if (todayBpm === undefined || bpmByDay.size === 0) return false;

  return todayBpm > medianOf([...bpmByDay.values()]) + HIGH_BY_BPM;
}

function pulsesIn(pulses: Pulse[], { start, end }: HealthSpan): Pulse[] {
  return pulses.filter(({ at }) => at >= start && at <= end);
}

function medianOf(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const half = sorted.length / 2;
  const middle = sorted.slice(Math.ceil(half) - 1, Math.floor(half) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}
