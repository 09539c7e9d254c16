import {
  boardScope,
  MAX_NOTE_LENGTH,
  msBetween,
  SECOND_MS,
  type Instant,
  type Session,
} from '@focus/domain';

import { isOwner, requireInWorkspace } from '../billing/ownership.ts';
import type { Db } from '../db/connect.ts';
import { notAllowed } from '../http/refusal.ts';
import { findRow, isDeleted } from '../sync/rows.ts';

type Work = Pick<Session, 'workspaceId' | 'userId' | 'projectId' | 'boardId' | 'cardId'>;

type Standing = { is: 'current' } | { is: 'removed'; at: Instant } | { is: 'stranger' };

const REMOVAL_NOTE = 'Not billable: this time arrived after its author was removed from the board.';

export async function standingOn(
  db: Db,
  { workspaceId, userId, projectId }: Work,
): Promise<Standing> {
  if (await isOwner({ db, userId }, workspaceId)) return { is: 'current' };

  const latest = await db
    .selectFrom('project_access')
    .select('removedAt')
    .where('userId', '=', userId)
    .where('projectId', '=', projectId)
    .orderBy('removedAt', (order) => order.desc().nullsFirst())
    .executeTakeFirst();

  if (!latest) return { is: 'stranger' };
  return latest.removedAt === null ? { is: 'current' } : { is: 'removed', at: latest.removedAt };
}

/** The card and board may be gone, but whatever still exists must belong together. */
export async function requireRightToRecord(db: Db, work: Work): Promise<void> {
  await requireInWorkspace(db, work.workspaceId, { table: 'projects', id: work.projectId });

  const standing = await standingOn(db, work);
  if (standing.is === 'stranger') throw notAllowed('You are not on any board of this project.');

  const board = work.boardId ? await findRow(db, 'boards', work.boardId) : undefined;
  if (!board && (await isBoardDeleted(db, work))) return;

  const card = work.cardId ? await findRow(db, 'cards', work.cardId) : undefined;
  if (
    (board && board.workspaceId !== work.workspaceId) ||
    (card && card.boardId !== work.boardId)
  ) {
    throw notAllowed('That card belongs to another business.');
  }
}

/** Its cards went with it, so any card that has one of their ids now is another. */
async function isBoardDeleted(db: Db, { boardId: id }: Work): Promise<boolean> {
  return id !== null && isDeleted(db, { table: 'boards', id, scope: boardScope(id) });
}

/** Time that arrives after its author's removal is kept up to the removal, as non-billable. */
export async function keptPartOf(db: Db, session: Session): Promise<Session | undefined> {
  const standing = await standingOn(db, session);
  if (standing.is === 'current') return session;
  if (standing.is === 'stranger') return undefined;

  const untilRemovalSec = Math.floor(msBetween(session.start, standing.at) / SECOND_MS);
  if (untilRemovalSec < 1) return undefined;

  return {
    ...session,
    durationSec: Math.min(session.durationSec, untilRemovalSec),
    isBillable: false,
    note: withRemovalNote(session.note),
  };
}

function withRemovalNote(note: string): string {
  return Array.from(`${REMOVAL_NOTE}\n${note}`.trim()).slice(0, MAX_NOTE_LENGTH).join('');
}
