import { boundsOf, type DayRange } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';

export type BilledState = 'billed' | 'unbilled' | 'notBillable';

/** Which sessions a timesheet shows. A filter that is left out lets all through. */
export interface TimesheetFilter {
  range: DayRange;
  timeZone: string;
  projectId?: string;
  clientId?: string;
  userId?: string;
  billedState?: BilledState;
}

export const sessionBilledState = sql<BilledState>`case
  when sessions.invoiceId is not null or sessions.isBilledElsewhere then 'billed'
  when sessions.isBillable then 'unbilled'
  else 'notBillable'
end`;

/** Selects no columns yet. A query built on it watches `sessions` and `project_terms`. */
export function filteredSessions(db: Db, filter: TimesheetFilter) {
  const { projectId, clientId, userId, billedState } = filter;
  const { start, end } = boundsOf(filter.range, filter.timeZone);

  let sessions = db
    .selectFrom('sessions')
    .where('sessions.start', '>=', start)
    .where('sessions.start', '<', end);

  if (projectId) sessions = sessions.where('sessions.projectId', '=', projectId);
  if (userId) sessions = sessions.where('sessions.userId', '=', userId);
  if (billedState) sessions = sessions.where(sessionBilledState, '=', billedState);
  if (clientId) {
    const projectIds = db.selectFrom('project_terms').select('id').where('clientId', '=', clientId);
    sessions = sessions.where('sessions.projectId', 'in', projectIds);
  }
  return sessions;
}
