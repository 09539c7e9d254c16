import { InputError, MAX_TIME_OF_DAY_TRIGGERS, type Trigger } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import type { Db } from '../store/schema.ts';

export type TriggerContent = Pick<Trigger, 'condition' | 'cardId'>;

/** Undoing a deletion passes `lastFiredAt`, so that the trigger does not prompt twice that day. */
type NewTrigger = TriggerContent & Partial<Pick<Trigger, 'isEnabled' | 'lastFiredAt'>>;

/** Empty when signed out, where `Device.change` takes no edits. */
export const deviceIdOf = (device: Device) => device.state.getState().account?.deviceId ?? '';

export async function createTrigger(
  device: Device,
  { condition, cardId, isEnabled = true, lastFiredAt = null }: NewTrigger,
): Promise<string> {
  const id = device.newId();

  await device.change('Add trigger', async ({ db, userId }) => {
    if (condition.type === 'timeOfDay') await requireRoomForTimeOfDay(db);

    return [
      create('triggers', {
        id,
        userId,
        condition,
        cardId,
        isEnabled,
        deviceId: deviceIdOf(device),
        lastFiredAt,
        createdAt: device.now(),
      }),
    ];
  });
  return id;
}

export function editTrigger(device: Device, triggerId: string, fields: Partial<TriggerContent>) {
  return device.change('Edit trigger', [update('triggers', triggerId, fields)]);
}

export function setTriggerEnabled(device: Device, triggerId: string, isEnabled: boolean) {
  return device.change(isEnabled ? 'Turn trigger on' : 'Turn trigger off', [
    update('triggers', triggerId, { isEnabled, deviceId: deviceIdOf(device) }),
  ]);
}

/** The server deletes its events. */
export function deleteTrigger(device: Device, triggerId: string) {
  return device.change('Delete trigger', [remove('triggers', triggerId)]);
}

async function requireRoomForTimeOfDay(db: Db): Promise<void> {
  const triggers = await db.selectFrom('triggers').select('condition').execute();
  const count = triggers.filter(({ condition }) => condition.type === 'timeOfDay').length;

  if (count >= MAX_TIME_OF_DAY_TRIGGERS) {
    throw new InputError(
      `You can have ${MAX_TIME_OF_DAY_TRIGGERS} time of day triggers. Delete one to add another.`,
    );
  }
}
