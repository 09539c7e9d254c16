import {
  BILLED_TIME_IS_LOCKED,
  InputError,
  restoredSessionId,
  type EntryFields,
  type Session,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';
import type { Db } from '../store/schema.ts';

type NewEntry = Pick<EntryFields, 'projectId' | 'task' | 'start' | 'durationSec'> &
  Partial<EntryFields & Pick<Session, 'userId'>>;

const BY_HAND = { source: 'manual', isEdited: false, invoiceId: null, importId: null } as const;

/** The entry is the person's own, unless an owner gives someone else's `userId`. */
export async function addEntry(device: Device, entry: NewEntry): Promise<string> {
  const id = device.newId();

  await device.change('Add time', async ({ db, userId }) => {
    const project = await requireRow(db, 'projects', entry.projectId);
    return [
      create('sessions', {
        userId,
        boardId: null,
        cardId: null,
        note: '',
        isBillable: project.isBillable,
        ...entry,
        ...BY_HAND,
        id,
        workspaceId: project.workspaceId,
        isBilledElsewhere: false,
      }),
    ];
  });
  return id;
}

export function editEntry(
  device: Device,
  sessionId: string,
  fields: Partial<EntryFields>,
): Promise<void> {
  return device.change('Edit time', async ({ db }) => {
    await requireUnlocked(db, sessionId);
    return [update('sessions', sessionId, fields)];
  });
}

export function deleteEntry(device: Device, sessionId: string): Promise<void> {
  return device.change('Delete time', async ({ db }) => {
    await requireUnlocked(db, sessionId);
    return [remove('sessions', sessionId)];
  });
}

/** A deleted id can never be used again, so this adds the same time as a manual entry. */
export function restoreEntry(device: Device, deleted: Session): Promise<void> {
  return device.change('Bring back deleted time', [
    create('sessions', { ...deleted, ...BY_HAND, id: restoredSessionId(deleted.id) }),
  ]);
}

async function requireUnlocked(db: Db, sessionId: string): Promise<void> {
  const session = await requireRow(db, 'sessions', sessionId);
  if (session.invoiceId) throw new InputError(BILLED_TIME_IS_LOCKED);
}
