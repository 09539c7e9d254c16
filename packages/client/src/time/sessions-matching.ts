import type { SelectQueryBuilder } from 'kysely';

import type { Db, DeviceTables } from '../store/schema.ts';

/** Some sessions, with no columns selected yet. */
export type Sessions = SelectQueryBuilder<DeviceTables, 'sessions', object>;

/** A field that is left out lets all through. */
export interface SessionFilter {
  projectId?: string;
  clientId?: string;
  userId?: string;
}

/** A query built on it watches `sessions` and `project_terms`. */
export function sessionsMatching(db: Db, { projectId, clientId, userId }: SessionFilter) {
  let sessions = db.selectFrom('sessions');

  if (projectId) sessions = sessions.where('sessions.projectId', '=', projectId);
  if (userId) sessions = sessions.where('sessions.userId', '=', userId);
  if (clientId) {
    const projectIds = db.selectFrom('project_terms').select('id').where('clientId', '=', clientId);
    sessions = sessions.where('sessions.projectId', 'in', projectIds);
  }
  return sessions;
}
