import { positionAfter } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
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
