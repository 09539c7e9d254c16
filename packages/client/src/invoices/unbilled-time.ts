import { sql, type SqlBool } from 'kysely';

import type { Db } from '../store/schema.ts';
import { sessionsMatching, type SessionFilter } from '../time/sessions-matching.ts';

/** Spelled as the `unbilled_sessions` index spells it, or SQLite would not use that. */
const isUnbilled = sql<SqlBool>`
  sessions.isBillable and sessions.invoiceId is null and not sessions.isBilledElsewhere`;

/** Selects no columns yet. A query built on it watches `sessions` and `project_terms`. */
export function unbilledSessions(db: Db, filter: SessionFilter = {}) {
  return sessionsMatching(db, filter).where(isUnbilled);
}

/** Selects the project's rate and the person's. A query built on it watches `person_rates` too. */
export function unbilledWithRates(db: Db, filter: SessionFilter) {
  return unbilledSessions(db, filter)
    .innerJoin('project_terms', 'project_terms.id', 'sessions.projectId')
    .leftJoin('person_rates', (join) =>
      join
        .onRef('person_rates.projectId', '=', 'sessions.projectId')
        .onRef('person_rates.userId', '=', 'sessions.userId'),
    )
    .select(['project_terms.hourlyRate as projectRate', 'person_rates.hourlyRate as personRate']);
}
