import {
  addMs,
  dayOf,
  HEALTH_DATA_TYPES,
  heartRateStays,
  HOUR_MS,
  instantAt,
  isRestingRateHigh,
  isSittingTooLong,
  lastSpanEndsIn,
  MINUTE_MS,
  promptWindow,
  reachesGoal,
  restingRateWindow,
  sleepWindow,
  spansFill,
  type HealthCondition,
  type HealthSpan,
  type HealthSpanType,
  type HealthTotalType,
  type Instant,
} from '@focus/domain';

import type { HealthStore } from './health-store.ts';

/** Reads what the condition's rule needs. The readings go no further than this function. */
export async function isConditionMet(
  health: HealthStore,
  { condition, createdAt }: { condition: HealthCondition; createdAt: Instant },
  moment: { now: Instant; timeZone: string },
): Promise<boolean> {
  const { now, timeZone } = moment;
  const today = { start: instantAt(dayOf(now, timeZone), '00:00', timeZone), end: now };
  const lastMinutes = (count: number) => ({ start: addMs(now, -count * MINUTE_MS), end: now });

  // Health Connect refuses a window that does not end after it starts.
  const total = async (type: HealthTotalType, window: HealthSpan) =>
    window.start < window.end ? health.readTotal(type, window) : null;
  const spans = async (type: HealthSpanType, window: HealthSpan) =>
    window.start < window.end ? health.readSpans(type, window) : [];

  switch (condition.type) {
    case 'stepsGoal':
      return reachesGoal(await total('steps', today), condition.steps);
    case 'distanceGoal':
      return reachesGoal(await total('distanceKm', today), condition.distanceKm);
    case 'caloriesGoal':
      return reachesGoal(await total('activeKcal', today), condition.activeKcal);

    case 'sedentary': {
      const window = lastMinutes(condition.sitMin);
      const earlierToday = await total('steps', { start: today.start, end: window.start });
      return isSittingTooLong({ earlierToday, inWindow: await total('steps', window) }, moment);
    }

    case 'wake':
    case 'workoutEnd': {
      const window = promptWindow(now, createdAt);
      return lastSpanEndsIn(await spans(HEALTH_DATA_TYPES[condition.type], window), window);
    }

    case 'sleepGoal': {
      const window = sleepWindow(now, timeZone);
      return spansFill(await spans('sleep', window), window, condition.sleepHours * HOUR_MS);
    }

    case 'mindful':
      return spansFill(await spans('mindfulness', today), today, condition.mindfulMin * MINUTE_MS);

    case 'hrAbove':
    case 'hrBelow': {
      const window = lastMinutes(condition.durationMin);
      return heartRateStays(condition, await health.readPulses('heartRate', window), window);
    }

    case 'restingHrHigh': {
      const window = restingRateWindow(now, timeZone);
      return isRestingRateHigh(await health.readPulses('restingHeartRate', window), moment);
    }
  }
}
