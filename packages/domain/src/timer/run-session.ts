import { SECOND_MS } from '../calendar/instants.ts';
import type { Instant } from '../fields.ts';
import type { Session } from '../time/records.ts';
import { isFocusing, runStateAt, type RunLog } from './run-state.ts';

export const MIN_TIMED_SESSION_SEC = 60;

/** The session that a run has earned: none while its focus goes on, or if that was too short. */
export function sessionOf(log: RunLog, now: Instant): Session | undefined {
  const state = runStateAt(log, now);
  const durationSec = Math.floor(state.focusedMs / SECOND_MS);
  if (isFocusing(state) || durationSec < MIN_TIMED_SESSION_SEC) return undefined;

  const { run } = log;
  return {
    id: run.id,
    workspaceId: run.workspaceId,
    userId: run.userId,
    projectId: run.projectId,
    boardId: run.boardId,
    cardId: run.cardId,
    task: run.task,
    start: run.startedAt,
    durationSec,
    note: '',
    isBillable: run.isBillable,
    source: 'timer',
    isEdited: false,
    invoiceId: null,
    isBilledElsewhere: false,
    importId: null,
  };
}
