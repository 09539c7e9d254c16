import { Id, Instant, type } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';
import { THRESHOLDS, TriggerCondition } from './conditions.ts';

/** iOS keeps 64 scheduled notifications. Each of these takes up to 7, and the timer needs some. */
export const MAX_TIME_OF_DAY_TRIGGERS = 8;

export const Trigger = type({
  id: Id,
  userId: Id,
  condition: TriggerCondition,
  /** Null for a trigger that opens the daily brief. The card may have gone since it was chosen. */
  cardId: Id.or('null'),
  isEnabled: 'boolean',
  /** The device that last switched or fired it. Only losing access there turns it off. */
  deviceId: Id,
  lastFiredAt: Instant.or('null'),
  createdAt: Instant,
});
export type Trigger = typeof Trigger.infer;

/** All that is ever stored or synced of health data. `firedAt` is the check's time, not a sample's. */
export const TriggerEvent = type({
  id: Id,
  userId: Id,
  triggerId: Id,
  firedAt: Instant,
  isMet: 'boolean',
});
export type TriggerEvent = typeof TriggerEvent.infer;

/** One row for each person, with their id. A new trigger starts from these. */
export const HealthGoals = type({
  id: Id,
  sleepHours: THRESHOLDS.sleepHours,
  steps: THRESHOLDS.steps,
  distanceKm: THRESHOLDS.distanceKm,
  activeKcal: THRESHOLDS.activeKcal,
  sitMin: THRESHOLDS.sitMin,
});
export type HealthGoals = Omit<typeof HealthGoals.infer, 'id'>;

export const DEFAULT_HEALTH_GOALS: HealthGoals = {
  sleepHours: 8,
  steps: 8000,
  distanceKm: 5,
  activeKcal: 400,
  sitMin: 60,
};

export const triggerTables = {
  health_goals: syncedTable(HealthGoals, { scope: ['user', 'id'] }),
  triggers: syncedTable(Trigger, { scope: ['user', 'userId'], json: ['condition'] }),
  trigger_events: syncedTable(TriggerEvent, { scope: ['user', 'userId'] }),
};
