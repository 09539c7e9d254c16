import type { Instant } from '../fields.ts';
import type { HealthCondition } from './conditions.ts';

/** Read as a sum, in the unit that the name gives. */
export type HealthTotalType = 'steps' | 'distanceKm' | 'activeKcal';
/** Read as stretches of time. */
export type HealthSpanType = 'sleep' | 'workout' | 'mindfulness';
/** Read as single measurements. */
export type PulseType = 'heartRate' | 'restingHeartRate';

export type HealthDataType = HealthTotalType | HealthSpanType | PulseType;

export interface HealthSpan {
  start: Instant;
  end: Instant;
}

export interface Pulse {
  at: Instant;
  bpm: number;
}

/** The one data type that each trigger reads, and asks permission for. */
export const HEALTH_DATA_TYPES = {
  wake: 'sleep',
  sleepGoal: 'sleep',
  stepsGoal: 'steps',
  distanceGoal: 'distanceKm',
  caloriesGoal: 'activeKcal',
  sedentary: 'steps',
  workoutEnd: 'workout',
  hrAbove: 'heartRate',
  hrBelow: 'heartRate',
  restingHrHigh: 'restingHeartRate',
  mindful: 'mindfulness',
} as const satisfies Record<HealthCondition['type'], HealthDataType>;
