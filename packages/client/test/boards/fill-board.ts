import { randomUUID } from 'node:crypto';

import { positionAfter } from '@focus/domain';

import { showRows } from '../../src/store/rows.ts';

/** Deals "Card 1" and on to the three columns, on this device alone: pushing so many is slow. */
export async function fillBoard(device, { boardId, toDoId, doingId, doneId }, count: number) {
  const cards = new Map();
  let position = 'b00';

  for (let index = 0; index < count; index++) {
    const id = randomUUID();
    position = positionAfter(position);
    cards.set(id, {
      id,
      boardId,
      columnId: [toDoId, doingId, doneId][index % 3],
      position,
      title: `Card ${index + 1}`,
      description: '',
      priority: index % 5,
      dueDate: null,
      tags: [],
      assigneeIds: [],
      deletedAt: null,
      createdAt: device.now(),
    });
  }
  await device.store.write((tx) => showRows(tx, 'cards', cards));
}
