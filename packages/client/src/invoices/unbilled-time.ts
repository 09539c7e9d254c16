import { sql, type SqlBool } from 'kysely';

import { query } from '../store/query.ts';
import type { Db } from '../store/schema.ts';

/** Spelled as the `unbilled_sessions` index spells it, or SQLite would not use that. */
const isUnbilled = sql<SqlBool>`
  sessions.isBillable and sessions.invoiceId is null and not sessions.isBilledElsewhere`;

interface UnbilledFilter {
  clientId?: string;
  projectId?: string;
  userId?: string;
}

/** Selects no columns yet. A query built on it watches `sessions` and `project_terms`. */
export function unbilledSessions(db: Db, { clientId, projectId, userId }: UnbilledFilter = {}) {
  let sessions = db.selectFrom('sessions').where(isUnbilled);

  if (projectId) sessions = sessions.where('sessions.projectId', '=', projectId);
  if (userId) sessions = sessions.where('sessions.userId', '=', userId);
  if (clientId) {
    const projectIds = db.selectFrom('project_terms').select('id').where('clientId', '=', clientId);
    sessions = sessions.where('sessions.projectId', 'in', projectIds);
  }
  return sessions;
}

/** The recorded time that is still to be billed, for each project and person. */
export const unbilledTime = (filter: UnbilledFilter) =>
  query({
    key: ['unbilledTime', filter],
    watch: { sessions: true, project_terms: true },
    read: ({ db }) =>
      unbilledSessions(db, filter)
        .select(({ fn }) => [
          'projectId',
          'userId',
          fn.sum<number>('durationSec').as('durationSec'),
          fn.countAll<number>().as('count'),
        ])
        .groupBy(['projectId', 'userId'])
        .execute(),
  });
