import { type Draft, InputError, type ManualLine, MAX_MANUAL_LINES, withItem } from '@focus/domain';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';

/** Adds the line, or replaces the one with its id. */
export function saveManualLine(device: Device, draftId: string, line: ManualLine) {
  return editLines(device, draftId, (draft) => {
    const manualLines = addOrReplace(draft.manualLines, line);
    if (manualLines.length > MAX_MANUAL_LINES) {
      throw new InputError(`An invoice holds at most ${MAX_MANUAL_LINES} manual lines.`);
    }
    return { manualLines };
  });
}

export function removeManualLine(device: Device, draftId: string, lineId: string) {
  return editLines(device, draftId, ({ manualLines }) => ({
    manualLines: manualLines.filter(({ id }) => id !== lineId),
  }));
}

/** Changes what the invoice calls the task. The card and its time keep their title. */
export function rewordTask(device: Device, draftId: string, taskKey: string, description: string) {
  return editLines(device, draftId, ({ rewordedTasks }) => ({
    rewordedTasks: addOrReplace(rewordedTasks, { id: taskKey, description: description.trim() }),
  }));
}

/** Time that is left out stays unbilled, for another invoice. */
export function setTaskLeftOut(
  device: Device,
  draftId: string,
  taskKey: string,
  isLeftOut: boolean,
) {
  return editLines(device, draftId, ({ leftOutTasks }) => ({
    leftOutTasks: withItem(leftOutTasks, taskKey, isLeftOut),
  }));
}

function editLines(device: Device, draftId: string, edit: (draft: Draft) => Partial<Draft>) {
  return device.change('Edit invoice lines', async ({ db }) => [
    update('drafts', draftId, edit(await requireRow(db, 'drafts', draftId))),
  ]);
}

function addOrReplace<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((other) => (other.id === item.id ? item : other));
}
