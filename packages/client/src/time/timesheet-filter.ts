import { boundsOf, type DayRange } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';
import { sessionsMatching, type SessionFilter } from './sessions-matching.ts';

export type BilledState = 'billed' | 'unbilled' | 'notBillable';

/** Which sessions a timesheet shows. */
export interface TimesheetFilter extends SessionFilter {
  range: DayRange;
  timeZone: string;
  billedState?: BilledState;
}

export const sessionBilledState = sql<BilledState>`case
  when sessions.invoiceId is not null or sessions.isBilledElsewhere then 'billed'
  when sessions.isBillable then 'unbilled'
  else 'notBillable'
end`;

/** Selects no columns yet. A query built on it watches `sessions` and `project_terms`. */
export function filteredSessions(db: Db, filter: TimesheetFilter) {
  const { billedState } = filter;
  const { start, end } = boundsOf(filter.range, filter.timeZone);

  const sessions = sessionsMatching(db, filter)
    .where('sessions.start', '>=', start)
    .where('sessions.start', '<', end);

  return billedState ? sessions.where(sessionBilledState, '=', billedState) : sessions;
}
