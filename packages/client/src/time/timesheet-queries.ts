import { sql } from 'kysely';

import { query, type ResultOf } from '../store/query.ts';
import { ENTRY_WATCH, readEntryDays } from './entry-days.ts';
import { projectColor, projectName, totalSec } from './session-columns.ts';
import { filteredSessions, type TimesheetFilter } from './timesheet-filter.ts';

export type ProjectTime = ResultOf<typeof timesheetTotals>['projects'][number];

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

/** Oneself, and for an owner everyone in the workspace. One row for each workspace and person. */
export const peopleWithTime = () =>
  query({
    key: ['peopleWithTime'],
    watch: { people: true },
    read: ({ db }) => db.selectFrom('people').selectAll().orderBy('displayName').execute(),
  });
