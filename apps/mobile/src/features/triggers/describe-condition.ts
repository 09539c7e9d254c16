import { counted, type TriggerCondition } from '@focus/domain';

import { createFormat } from '../../data/use-format';
import type { Locale } from '../../platform/locale';
import { describeWeekdays } from './weekdays';

/** A trigger's name in the list and in its prompt. It holds the threshold, and never a reading. */
export function describeCondition(condition: TriggerCondition, locale: Locale): string {
  const number = (value: number) => value.toLocaleString(locale.tag);

  switch (condition.type) {
    case 'wake':
      return 'When I wake up';
    case 'sleepGoal':
      return `${counted(condition.sleepHours, 'hour', locale.tag)} slept`;
    case 'stepsGoal':
      return `${number(condition.steps)} steps reached`;
    case 'distanceGoal':
      return `${number(condition.distanceKm)} km covered`;
    case 'caloriesGoal':
      return `${number(condition.activeKcal)} active kcal burned`;
    case 'sedentary':
      return `Sitting for ${condition.sitMin} minutes`;
    case 'workoutEnd':
      return 'Workout ends';
    case 'hrAbove':
      return `Heart rate above ${condition.bpm}`;
    case 'hrBelow':
      return `Heart rate below ${condition.bpm}`;
    case 'restingHrHigh':
      return 'Resting rate is high';
    case 'mindful':
      return counted(condition.mindfulMin, 'mindful minute', locale.tag);
    case 'timeOfDay': {
      const time = createFormat(locale, 'UTC').time(`1970-01-01T${condition.time}:00.000Z`);
      return `${describeWeekdays(condition.weekdays, locale)} at ${time}`;
    }
  }
}
