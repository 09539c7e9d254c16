import { doneColumnOf, type Card } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import type { Reader } from '../store/query.ts';
import { requireRow } from '../store/rows.ts';
import { boardColumns } from './board-queries.ts';
import {
  endOfColumn,
  placementEdits,
  surroundingsOf,
  type CardDestination,
} from './card-placement.ts';

type CardContent = Pick<
  Card,
  'title' | 'description' | 'priority' | 'dueDate' | 'tags' | 'assigneeIds'
>;
type NewCard = Pick<Card, 'boardId' | 'columnId' | 'title'> & Partial<CardContent>;

export async function addCard(device: Device, card: NewCard): Promise<string> {
  const id = device.newId();

  await device.change('Add card', async (reader) => {
    const { others } = await surroundingsOf(reader, { ...card, id });

    return [
      create('cards', {
        description: '',
        priority: 0,
        dueDate: null,
        tags: [],
        assigneeIds: [],
        ...card,
        id,
        title: card.title.trim(),
        position: await endOfColumn(others),
        deletedAt: null,
        createdAt: device.now(),
      }),
    ];
  });
  return id;
}

export function editCard(device: Device, cardId: string, fields: Partial<CardContent>) {
  return device.change('Edit card', [
    update('cards', cardId, { ...fields, title: fields.title?.trim() }),
  ]);
}

/** Edits the list as it is stored, so that one quick tap never undoes the one before. */
export function editCardList(
  device: Device,
  cardId: string,
  field: 'tags' | 'assigneeIds',
  edit: (items: string[]) => string[],
) {
  return device.change('Edit card', async ({ db }) => {
    const card = await requireRow(db, 'cards', cardId);
    return [update('cards', cardId, { [field]: edit(card[field]) })];
  });
}

export function moveCard(device: Device, cardId: string, destination: CardDestination) {
  return device.change('Move card', async (reader) =>
    placementEdits(reader, await requireRow(reader.db, 'cards', cardId), destination),
  );
}

/** Moves the card to the end of its board's done column. */
export function completeCard(device: Device, cardId: string) {
  return device.change('Complete card', async (reader) => {
    const { card, done } = await findDoneColumn(reader, cardId);

    if (!done || done.id === card.columnId) return [];
    return placementEdits(reader, card, { columnId: done.id });
  });
}

/** Moves a done card to the end of its board's first column that is not the done one. */
export function reopenCard(device: Device, cardId: string) {
  return device.change('Reopen card', async (reader) => {
    const { card, columns, done } = await findDoneColumn(reader, cardId);
    const open = columns.find((column) => column !== done);

    if (!open || done?.id !== card.columnId) return [];
    return placementEdits(reader, card, { columnId: open.id });
  });
}

async function findDoneColumn(reader: Reader, cardId: string) {
  const card = await requireRow(reader.db, 'cards', cardId);
  const board = await requireRow(reader.db, 'boards', card.boardId);
  const columns = await boardColumns(board.id).read(reader);
  return { card, columns, done: doneColumnOf(board, columns) };
}

export function trashCard(device: Device, cardId: string) {
  return device.change('Delete card', [update('cards', cardId, { deletedAt: device.now() })]);
}

/** Puts the card back exactly where it was. */
export function undoTrashCard(device: Device, cardId: string) {
  return device.change('Restore card', [update('cards', cardId, { deletedAt: null })]);
}

/** Puts the card at the end of its column, or of the first column if its own is gone. */
export function restoreCard(device: Device, cardId: string) {
  return device.change('Restore card', async (reader) => {
    const card = await requireRow(reader.db, 'cards', cardId);
    return [
      update('cards', cardId, { deletedAt: null }),
      ...(await placementEdits(reader, card, { columnId: card.columnId })),
    ];
  });
}

/** Deletes a card that is in the Trash for good. The server deletes its subtasks with it. */
export function purgeCard(device: Device, cardId: string) {
  return device.change('Delete card forever', [remove('cards', cardId)]);
}
