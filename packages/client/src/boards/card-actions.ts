import { positionAfter, type Card } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
import type { Db } from '../store/schema.ts';

type CardContent = Pick<
  Card,
  'title' | 'description' | 'priority' | 'dueDate' | 'tags' | 'assigneeIds'
>;
type NewCard = Pick<Card, 'boardId' | 'columnId' | 'title'> & Partial<CardContent>;

export async function addCard(device: Device, card: NewCard): Promise<string> {
  const id = device.newId();

  await device.change('Add card', async ({ db }) => [
    create('cards', {
      description: '',
      priority: 0,
      dueDate: null,
      tags: [],
      assigneeIds: [],
      ...card,
      id,
      title: card.title.trim(),
      position: await endOfColumn(db, card),
      deletedAt: null,
      createdAt: device.now(),
    }),
  ]);
  return id;
}

export function editCard(device: Device, cardId: string, fields: Partial<CardContent>) {
  return device.change('Edit card', [update('cards', cardId, fields)]);
}

async function endOfColumn(db: Db, { boardId, columnId }: Pick<Card, 'boardId' | 'columnId'>) {
  const { last } = await db
    .selectFrom('cards')
    .select((row) => row.fn.max<string | null>('position').as('last'))
    .where('boardId', '=', boardId)
    .where('columnId', '=', columnId)
    .executeTakeFirstOrThrow();
  return positionAfter(last);
}
