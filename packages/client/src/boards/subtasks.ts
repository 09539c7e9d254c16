import { moveToIndex, positionAfter, type Subtask } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import { query, rowsWhere } from '../store/query.ts';
import { requireRow } from '../store/rows.ts';

export const cardSubtasks = (cardId: string) =>
  query({
    key: ['cardSubtasks', cardId],
    watch: { subtasks: rowsWhere((subtask) => subtask.cardId === cardId) },
    read: ({ db }) =>
      db
        .selectFrom('subtasks')
        .selectAll()
        .where('cardId', '=', cardId)
        .orderBy('position')
        .orderBy('id')
        .execute(),
  });

export async function addSubtask(device: Device, cardId: string, title: string): Promise<string> {
  const id = device.newId();

  await device.change('Add subtask', async (reader) => {
    const { boardId } = await requireRow(reader.db, 'cards', cardId);
    const siblings = await cardSubtasks(cardId).read(reader);
    const position = positionAfter(siblings.at(-1)?.position ?? null);

    return [
      create('subtasks', {
        id,
        boardId,
        cardId,
        title: title.trim(),
        position,
        doneAt: null,
        doneBy: null,
      }),
    ];
  });
  return id;
}

export function tickSubtask(device: Device, subtaskId: string, isDone: boolean): Promise<void> {
  return device.change(isDone ? 'Tick subtask' : 'Untick subtask', ({ userId }) => [
    update('subtasks', subtaskId, {
      doneAt: isDone ? device.now() : null,
      doneBy: isDone ? userId : null,
    }),
  ]);
}

export function renameSubtask(device: Device, subtaskId: string, title: string) {
  return device.change('Rename subtask', [update('subtasks', subtaskId, { title: title.trim() })]);
}

export function moveSubtask(device: Device, subtaskId: string, index: number) {
  return device.change('Move subtask', async (reader) => {
    const { cardId } = await requireRow(reader.db, 'subtasks', subtaskId);
    const placed = moveToIndex(subtaskId, index, await cardSubtasks(cardId).read(reader));
    return placed.map(({ id, position }) => update('subtasks', id, { position }));
  });
}

export function removeSubtask(device: Device, subtaskId: string) {
  return device.change('Remove subtask', [remove('subtasks', subtaskId)]);
}

/** A deleted id cannot be used again, so this adds a copy. A tick on it becomes this person's. */
export function undoRemoveSubtask(device: Device, subtask: Subtask) {
  return device.change('Add subtask', ({ userId }) => [
    create('subtasks', { ...subtask, id: device.newId(), doneBy: subtask.doneAt && userId }),
  ]);
}
