import { scopeOf, sessionOf, timeScope, type Run, type Session } from '@focus/domain';

import { findRow, insertRows, isDeleted, updateRows, withdrawRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { keptPartOf } from '../time/right-to-record.ts';
import { afterSessionWrite } from '../time/session-effects.ts';
import { readRunLog } from './run-logs.ts';

/**
 * Writes, corrects or takes back a run's session, so that it is what the run has earned.
 * One that a person has edited or deleted, or that is billed, stays as it is.
 */
export async function recordSession(tx: SyncTransaction, run: Run, earned: Session | undefined) {
  const address = {
    table: 'sessions',
    id: run.id,
    scope: timeScope(run.workspaceId, run.userId),
  } as const;
  await tx.lock([address.scope]);

  const before = await findRow(tx.db, 'sessions', run.id);
  const isFixed = before
    ? before.isEdited ||
      before.invoiceId ||
      before.source !== 'timer' ||
      scopeOf('sessions', before) !== address.scope
    : await isDeleted(tx.db, address);
  if (isFixed) return;

  const after = earned && (await keptPartOf(tx.db, earned));
  if (after?.durationSec === before?.durationSec) return;

  if (!after) await withdrawRows(tx, 'sessions', [address]);
  else if (!before) await insertRows(tx, 'sessions', [after]);
  else await updateRows(tx, 'sessions', [before], correction(before, after));

  await afterSessionWrite(tx, { before, after });
}

/** For sessions that an invoice has let go: actions that arrived while it held them now count. */
export async function applyLateActions(tx: SyncTransaction, sessions: Session[]): Promise<void> {
  const timed = sessions.filter(({ source, isEdited }) => source === 'timer' && !isEdited);

  for (const { id } of timed) {
    const run = await findRow(tx.db, 'runs', id);
    if (run) await recordSession(tx, run, sessionOf(await readRunLog(tx.db, run), tx.now));
  }
}

/** Shortening brings no new time, so it stays billable even if its author has since been removed. */
function correction(before: Session, after: Session): Partial<Session> {
  return after.durationSec < before.durationSec ? { durationSec: after.durationSec } : after;
}
