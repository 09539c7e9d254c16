import type { HealthDataType } from '@focus/domain';

/** Each follows "your". */
export const HEALTH_DATA_NAMES: Record<HealthDataType, string> = {
  steps: 'steps',
  distanceKm: 'distance',
  activeKcal: 'active calories',
  sleep: 'sleep',
  workout: 'workouts',
  mindfulness: 'mindful minutes',
  heartRate: 'heart rate',
  restingHeartRate: 'resting heart rate',
};
