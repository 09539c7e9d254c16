import type { TriggerCondition, TriggerType } from './conditions.ts';
import type { HealthGoals } from './records.ts';

/** What the form for a new trigger starts with. */
export function newTriggerCondition(type: TriggerType, goals: HealthGoals): TriggerCondition {
  switch (type) {
    case 'sleepGoal':
      return { type, sleepHours: goals.sleepHours };
    case 'stepsGoal':
      return { type, steps: goals.steps };
    case 'distanceGoal':
      return { type, distanceKm: goals.distanceKm };
    case 'caloriesGoal':
      return { type, activeKcal: goals.activeKcal };
    case 'sedentary':
      return { type, sitMin: goals.sitMin };
    case 'hrAbove':
      return { type, bpm: 100, durationMin: 10 };
    case 'hrBelow':
      return { type, bpm: 70, durationMin: 10 };
    case 'mindful':
      return { type, mindfulMin: 5 };
    case 'timeOfDay':
      return { type, time: '09:00', weekdays: [1, 2, 3, 4, 5] };
    default:
      return { type };
  }
}
