import { completeCard, reopenCard } from '../boards/card-actions.ts';
import type { Device } from '../device.ts';
import { readValue, writeValue } from '../store/device-values.ts';
import { findRow } from '../store/rows.ts';

export interface WidgetTick {
  id: string;
  cardId: string;
  isDone: boolean;
}

const APPLIED_IDS = 'appliedWidgetTickIds';
const REMEMBERED_COUNT = 500;

/**
 * The widget hands a tick over again if the app was ended before it could redraw. By then the card
 * may have been moved back, so a tick that was applied once is never applied again.
 */
export async function applyWidgetTicks(device: Device, ticks: WidgetTick[]): Promise<void> {
  const { db } = device.store;

  for (const { id, cardId, isDone } of ticks) {
    const appliedIds = (await readValue<string[]>(db, APPLIED_IDS)) ?? [];
    if (appliedIds.includes(id) || !(await findRow(db, 'cards', cardId))) continue;

    await (isDone ? completeCard(device, cardId) : reopenCard(device, cardId));
    await device.store.write((tx) =>
      writeValue(tx, APPLIED_IDS, [...appliedIds, id].slice(-REMEMBERED_COUNT)),
    );
  }
}
