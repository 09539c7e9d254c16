import type { Session } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';

type Entry = Pick<
  Session,
  'projectId' | 'boardId' | 'cardId' | 'task' | 'start' | 'durationSec' | 'note' | 'isBillable'
>;
type NewEntry = Pick<Entry, 'projectId' | 'task' | 'start' | 'durationSec'> & Partial<Entry>;

export async function addEntry(device: Device, entry: NewEntry): Promise<string> {
  const id = device.newId();

  await device.change('Add time', async ({ db, userId }) => {
    const project = await requireRow(db, 'projects', entry.projectId);
    return [
      create('sessions', {
        boardId: null,
        cardId: null,
        note: '',
        isBillable: project.isBillable,
        ...entry,
        id,
        workspaceId: project.workspaceId,
        userId,
        source: 'manual',
        isEdited: false,
        invoiceId: null,
        isBilledElsewhere: false,
        importId: null,
      }),
    ];
  });
  return id;
}

export function editEntry(
  device: Device,
  sessionId: string,
  fields: Partial<Entry>,
): Promise<void> {
  return device.change('Edit time', [update('sessions', sessionId, fields)]);
}

export function deleteEntry(device: Device, sessionId: string): Promise<void> {
  return device.change('Delete time', [remove('sessions', sessionId)]);
}
