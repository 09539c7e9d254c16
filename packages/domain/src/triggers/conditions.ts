import { type, wholeNumber } from '../fields.ts';

function numberBetween(min: number, max: number) {
  return type('number')
    .atLeast(min)
    .atMost(max)
    .configure({ message: `Enter a number from ${min} to ${max}` });
}

/** Every number that a person can set, in a trigger or as a goal. */
export const THRESHOLDS = {
  sleepHours: numberBetween(1, 16),
  steps: wholeNumber(100, 100_000),
  distanceKm: numberBetween(0.1, 200),
  activeKcal: wholeNumber(10, 10_000),
  sitMin: wholeNumber(15, 480),
  mindfulMin: wholeNumber(1, 480),
  bpm: wholeNumber(30, 220),
  durationMin: wholeNumber(2, 120),
};
export type ThresholdName = keyof typeof THRESHOLDS;

export const TriggerTime = type(/^(?:[01]\d|2[0-3]):[0-5]\d$/).configure({
  message: 'Enter a time such as 09:30',
});

/** From 0, Sunday, to 6. */
export const TriggerWeekdays = wholeNumber(0, 6)
  .array()
  .narrow((days) => days.length > 0 && new Set(days).size === days.length)
  .configure({ message: 'Choose at least one day' });

const { sleepHours, steps, distanceKm, activeKcal, sitMin, mindfulMin, bpm, durationMin } =
  THRESHOLDS;

/** What a trigger waits for. Other keys are refused, so that no reading can travel in one. */
export const TriggerCondition = type
  .or(
    { type: "'wake' | 'workoutEnd' | 'restingHrHigh'" },
    { type: "'sleepGoal'", sleepHours },
    { type: "'stepsGoal'", steps },
    { type: "'distanceGoal'", distanceKm },
    { type: "'caloriesGoal'", activeKcal },
    { type: "'sedentary'", sitMin },
    { type: "'hrAbove' | 'hrBelow'", bpm, durationMin },
    { type: "'mindful'", mindfulMin },
    { type: "'timeOfDay'", time: TriggerTime, weekdays: TriggerWeekdays },
  )
  .onUndeclaredKey('reject');
export type TriggerCondition = typeof TriggerCondition.infer;
export type TriggerType = TriggerCondition['type'];

export type HealthCondition = Exclude<TriggerCondition, { type: 'timeOfDay' }>;

/** The numbers that a condition has, in the order in which a form asks for them. */
export function thresholdNamesOf(condition: TriggerCondition): ThresholdName[] {
  return Object.keys(THRESHOLDS).filter((name): name is ThresholdName => name in condition);
}
