import {
  BILLED_TIME_IS_LOCKED,
  ENTRY_FIELDS,
  personId,
  restoredSessionId,
  type Session,
} from '@focus/domain';

import { isOwner, requireOwner } from '../billing/ownership.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { findRow, updateRows } from '../sync/rows.ts';
import { settleRun } from '../timer/settle-run.ts';
import { keptPartOf, requireRightToRecord, standingOn } from './right-to-record.ts';
import { afterSessionWrite } from './session-effects.ts';

export const timePolicies: Policies = {
  sessions: {
    async authorize(context, session) {
      if (session.userId !== context.userId) await requireOwner(context, session.workspaceId);
    },
    create: acceptManualEntry,
    update: {
      fields: [...ENTRY_FIELDS],
      async check(context, before, after) {
        await requireEditable(context, before);
        await requireRightToRecord(context.db, { ...after, userId: context.userId });
        await requireEditable(context, after);
      },
    },
    delete: requireEditable,

    // A device shows a timed session as the focus ends, which can be before the job has run.
    whenMissing: (context, runId) => settleRun(context, { userId: context.userId, runId }),

    async afterWrite(context, { before, after }) {
      if (before && after) await updateRows(context, 'sessions', [after], { isEdited: true });
      await afterSessionWrite(context, { before, after });
    },
  },
};

async function acceptManualEntry(context: WriteContext, session: Session): Promise<Session> {
  if (session.source !== 'manual' || session.invoiceId || session.importId) {
    throw notAllowed('Only manual, unbilled time can be added this way.');
  }
  await requireRightToRecord(context.db, { ...session, userId: context.userId });
  if (session.userId !== context.userId) await requireKnownPerson(context, session);
  await requireOriginalGone(context, session);
  if (await isOwner(context, session.workspaceId)) return session;

  const kept = await keptPartOf(context.db, session);
  if (!kept) throw notAllowed('This time is from after you were removed from the board.');
  return kept;
}

/** Imported people and former members have no account, and are known by their time alone. */
async function requireKnownPerson({ db }: WriteContext, session: Session): Promise<void> {
  if (await findRow(db, 'people', personId(session.workspaceId, session.userId))) return;

  const standing = await standingOn(db, session);
  if (standing.is === 'stranger') throw notAllowed('That person has not worked for this business.');
}

/** Undoing a deletion that was refused would record the time twice. */
async function requireOriginalGone({ db }: WriteContext, session: Session): Promise<void> {
  const { projectId, userId, start } = session;
  const twins = await db
    .selectFrom('sessions')
    .select('id')
    .where((where) => where.and({ projectId, userId, start }))
    .execute();

  if (twins.some((twin) => restoredSessionId(twin.id) === session.id)) {
    throw notAllowed('This time could not be deleted, so it is still there.');
  }
}

async function requireEditable({ db, userId }: WriteContext, session: Session): Promise<void> {
  if (session.invoiceId) throw notAllowed(BILLED_TIME_IS_LOCKED);

  const standing = await standingOn(db, { ...session, userId });
  if (standing.is !== 'current') {
    throw notAllowed('You are no longer on this project, so only its owner can change this time.');
  }
}
