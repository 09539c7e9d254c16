import { sql } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import { ENTRY_WATCH, readEntryDays } from './entry-days.ts';
import { projectColor, projectName, totalSec } from './session-columns.ts';
import { filteredSessions, type TimesheetFilter } from './timesheet-filter.ts';

/** With the project that has the most time first. */
export const timesheetTotals = (filter: TimesheetFilter) =>
  query({
    key: ['timesheetTotals', filter],
    watch: { sessions: true, projects: true, project_terms: true },
    async read({ db }) {
      const projects = await filteredSessions(db, filter)
        .select(['projectId', projectName, projectColor, totalSec])
        .select(sql<number>`total(durationSec * isBillable)`.as('billableSec'))
        .groupBy('projectId')
        .orderBy('totalSec', 'desc')
        .orderBy('projectName')
        .execute();

      return {
        projects,
        totalSec: projects.reduce((sum, project) => sum + project.totalSec, 0),
        billableSec: projects.reduce((sum, project) => sum + project.billableSec, 0),
      };
    },
  });

export const timesheetDays = (filter: TimesheetFilter, count: number) =>
  query({
    key: ['timesheetDays', filter, count],
    watch: { ...ENTRY_WATCH, project_terms: true },
    read: ({ db }) =>
      readEntryDays(filteredSessions(db, filter), { timeZone: filter.timeZone, count }),
  });

/** What time can be filed under. Archived projects and clients still have their history. */
export const timesheetChoices = () =>
  query({
    key: ['timesheetChoices'],
    watch: { projects: true, clients: true, people: true },
    read: async ({ db }) => ({
      projects: await db.selectFrom('projects').selectAll().orderBy('name').execute(),
      clients: await db.selectFrom('clients').select(['id', 'name']).orderBy('name').execute(),
      people: await db.selectFrom('people').selectAll().orderBy('displayName').execute(),
    }),
  });

export const entryById = (sessionId: string) =>
  query({
    key: ['entryById', sessionId],
    watch: { sessions: rowsWhere((session) => session.id === sessionId) },
    read: ({ db }) => findRow(db, 'sessions', sessionId),
  });
