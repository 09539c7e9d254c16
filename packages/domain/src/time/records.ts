import { Id, Instant, Name, Note, Title, type, wholeNumber } from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import { syncedTable } from '../sync/synced-table.ts';

/** Other tools export entries that ran for days, so this is far above one day. */
export const MAX_SESSION_SEC = 1000 * 3600;

/** Recorded time. It carries its project and task title, so it outlives its card and board. */
export const Session = type({
  id: Id,
  workspaceId: Id,
  userId: Id,
  projectId: Id,
  boardId: Id.or('null'),
  cardId: Id.or('null'),
  task: Title,
  start: Instant,
  durationSec: wholeNumber(1, MAX_SESSION_SEC),
  note: Note,
  isBillable: 'boolean',
  source: "'timer' | 'manual' | 'import'",
  /** Once a person has edited it, late timer actions no longer correct it. */
  isEdited: 'boolean',
  invoiceId: Id.or('null'),
  isBilledElsewhere: 'boolean',
  importId: Id.or('null'),
});
export type Session = typeof Session.infer;

export const BILLED_TIME_IS_LOCKED = 'This time is on an invoice. Void the invoice to change it.';

/** The id under which undo brings a deleted session back. Undoing twice brings it back once. */
export const restoredSessionId = (deletedId: string) => derivedId('restored', deletedId);

/** Someone with time in a workspace. Imported people and former members have no account. */
const Person = type({ id: Id, workspaceId: Id, userId: Id, displayName: Name });

export const personId = (workspaceId: string, userId: string) =>
  derivedId('person', workspaceId, userId);

export const timeTables = {
  sessions: syncedTable(Session, {
    scope: ['time', 'workspaceId', 'userId'],
    together: [
      ['start', 'durationSec'],
      ['projectId', 'boardId', 'cardId'],
    ],
  }),
  people: syncedTable(Person, { scope: ['time', 'workspaceId', 'userId'] }),
};
