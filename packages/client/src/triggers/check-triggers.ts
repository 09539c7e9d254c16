import { HEALTH_DATA_TYPES, mayTriggerFire, type Instant, type Trigger } from '@focus/domain';

import { profile } from '../accounts/profile.ts';
import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
import { findRow } from '../store/rows.ts';
import { isConditionMet } from './evaluate-condition.ts';
import {
  healthStatus,
  NO_HEALTH_STORE,
  saveHealthStatus,
  type HealthNeed,
} from './health-status.ts';
import { HealthStoreLockedError, withPrivateErrors, type HealthStore } from './health-store.ts';
import { deviceIdOf, setTriggerEnabled } from './trigger-actions.ts';
import { isHealthTrigger, triggerList, type HealthTrigger } from './trigger-queries.ts';

/**
 * Looks at each health trigger once, records those that fire, and calls `prompt` for them.
 * A fault in one trigger does not keep the others from their turn.
 */
export async function checkHealthTriggers(
  device: Device,
  store: HealthStore | null,
  prompt: (trigger: HealthTrigger) => Promise<void>,
): Promise<void> {
  const { account } = device.state.getState();
  const user = await device.read(profile());
  if (!user || !account?.isLoaded || account.isExpired) return;

  const health = store && withPrivateErrors(store);
  if (!health || !(await health.isAvailable())) return saveHealthStatus(device, NO_HEALTH_STORE);

  const moment = { now: device.now(), timeZone: user.timeZone };
  const earlier = await device.read(healthStatus());
  const needs: Record<string, HealthNeed | undefined> = {};

  for (const trigger of (await device.read(triggerList())).filter(isHealthTrigger)) {
    // What was known stands if the store cannot say now.
    needs[trigger.id] = earlier.needs[trigger.id];
    try {
      const need = await findNeed(health, trigger);
      needs[trigger.id] = need;

      if (need === 'permission') await turnOffIfRevoked(device, trigger);
      if (need || !mayTriggerFire(trigger, moment)) continue;

      const isMet = await isConditionMet(health, trigger, moment);
      if (isMet && (await recordFiring(device, trigger.id, moment))) await prompt(trigger);
    } catch (error) {
      if (!(error instanceof HealthStoreLockedError)) device.adapters.reportError(error);
    }
  }
  await saveHealthStatus(device, { hasStore: true, needs });
}

async function findNeed(
  health: HealthStore,
  { condition, isEnabled }: HealthTrigger,
): Promise<HealthNeed | undefined> {
  const dataType = HEALTH_DATA_TYPES[condition.type];

  if (!(await health.hasPermission(dataType))) return 'permission';
  return isEnabled && (await health.seemsDenied(dataType)) ? 'settings' : undefined;
}

/** A tablet without access must not turn off a trigger that works on the phone. */
async function turnOffIfRevoked(device: Device, trigger: Trigger): Promise<void> {
  if (trigger.isEnabled && trigger.deviceId === deviceIdOf(device)) {
    await setTriggerEnabled(device, trigger.id, false);
  }
}

/** Resolves to false if the trigger fired, or was turned off, while the store was being read. */
async function recordFiring(
  device: Device,
  triggerId: string,
  moment: { now: Instant; timeZone: string },
): Promise<boolean> {
  const firedAt = moment.now;
  let hasFired = false;

  await device.change('Record a trigger', async ({ db, userId }) => {
    const trigger = await findRow(db, 'triggers', triggerId);
    if (!trigger || !mayTriggerFire(trigger, moment)) return [];

    hasFired = true;
    return [
      update('triggers', triggerId, { lastFiredAt: firedAt, deviceId: deviceIdOf(device) }),
      create('trigger_events', { id: device.newId(), userId, triggerId, firedAt, isMet: true }),
    ];
  });
  return hasFired;
}
