import {
  doneColumnOf,
  InputError,
  LAST_COLUMN_MESSAGE,
  moveToIndex,
  positionAfter,
  type Column,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update, type Edit } from '../store/edits.ts';
import type { Reader } from '../store/query.ts';
import { requireRow } from '../store/rows.ts';
import { boardColumns } from './board-queries.ts';

export async function addColumn(device: Device, boardId: string, name: string): Promise<string> {
  const id = device.newId();

  await device.change('Add column', async (reader) => {
    const columns = await boardColumns(boardId).read(reader);
    const position = positionAfter(columns.at(-1)?.position ?? null);

    return [
      await keepDoneColumn(reader, boardId, columns),
      create('columns', { id, boardId, name: name.trim(), position, sortRule: 'manual' }),
    ];
  });
  return id;
}

export function editColumn(
  device: Device,
  columnId: string,
  fields: Partial<Pick<Column, 'name' | 'sortRule'>>,
) {
  return device.change('Edit column', [
    update('columns', columnId, { ...fields, name: fields.name?.trim() }),
  ]);
}

export function moveColumn(device: Device, columnId: string, index: number) {
  return device.change('Move column', async (reader) => {
    const { boardId } = await requireRow(reader.db, 'columns', columnId);
    const columns = await boardColumns(boardId).read(reader);
    const placed = moveToIndex(columnId, index, columns);

    return [
      await keepDoneColumn(reader, boardId, columns),
      ...placed.map(({ id, position }) => update('columns', id, { position })),
    ];
  });
}

/** Its cards show in the first column from then on. */
export function deleteColumn(device: Device, columnId: string) {
  return device.change('Delete column', async (reader) => {
    const { boardId } = await requireRow(reader.db, 'columns', columnId);
    const columns = await boardColumns(boardId).read(reader);
    if (columns.length === 1) throw new InputError(LAST_COLUMN_MESSAGE);

    return [remove('columns', columnId)];
  });
}

/** Marks the column that is done only by being last, so that a new last one reopens no cards. */
async function keepDoneColumn({ db }: Reader, boardId: string, columns: Column[]): Promise<Edit> {
  const board = await requireRow(db, 'boards', boardId);
  return update('boards', boardId, { doneColumnId: doneColumnOf(board, columns)?.id });
}
