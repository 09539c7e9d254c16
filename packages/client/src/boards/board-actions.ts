import {
  DEFAULT_COLUMN_NAMES,
  DEFAULT_SHELF_DAYS,
  memberId,
  positionAfter,
  type Board,
} from '@focus/domain';

import { newProjectEdits } from '../billing/new-project.ts';
import { firstWorkspaceId } from '../billing/workspaces.ts';
import type { Device } from '../device.ts';
import { create, remove, update, type Edit } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';

interface NewBoard {
  name: string;
  /** The person's first workspace unless given. */
  workspaceId?: string;
  /** A new project of the same name unless given. */
  projectId?: string;
}

export async function createBoard(device: Device, board: NewBoard): Promise<string> {
  const boardId = device.newId();
  const projectId = board.projectId ?? device.newId();
  const name = board.name.trim();
  const now = device.now();

  await device.change('Create board', async ({ db, userId }) => {
    const workspaceId = board.workspaceId ?? (await firstWorkspaceId({ db, userId }));
    const { displayName, email } = await requireRow(db, 'users', userId);
    return [
      ...(board.projectId ? [] : await newProjectEdits(db, { id: projectId, workspaceId, name })),
      create('boards', {
        id: boardId,
        workspaceId,
        projectId,
        name,
        shelfDaysAhead: DEFAULT_SHELF_DAYS,
        doneColumnId: null,
        createdAt: now,
      }),
      create('members', {
        id: memberId(boardId, userId),
        boardId,
        userId,
        role: 'admin',
        displayName,
        email,
        joinedAt: now,
      }),
      ...defaultColumns(device, boardId),
    ];
  });
  return boardId;
}

export function editBoard(
  device: Device,
  boardId: string,
  fields: Partial<Pick<Board, 'name' | 'shelfDaysAhead' | 'doneColumnId' | 'projectId'>>,
) {
  return device.change('Edit board', [
    update('boards', boardId, { ...fields, name: fields.name?.trim() }),
  ]);
}

/** For good, and for everyone. Its project and the time recorded on it stay. */
export function deleteBoard(device: Device, boardId: string) {
  return device.change('Delete board', [remove('boards', boardId)]);
}

function defaultColumns(device: Device, boardId: string): Edit[] {
  let position: string | null = null;

  return DEFAULT_COLUMN_NAMES.map((name) => {
    position = positionAfter(position);
    return create('columns', { id: device.newId(), boardId, name, position, sortRule: 'manual' });
  });
}
