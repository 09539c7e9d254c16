import {
  addDays,
  csvLines,
  daysBetween,
  earlierOf,
  TIMESHEET_CSV_HEADER,
  timesheetCsvRow,
  writeCsv,
} from '@focus/domain';
import { sql } from 'kysely';

import type { Device } from '../device.ts';
import type { Db } from '../store/schema.ts';
import { personName, projectName } from './session-columns.ts';
import { filteredSessions, sessionBilledState, type TimesheetFilter } from './timesheet-filter.ts';

/** Reads a week at a time, so that the screen can draw its progress in between. */
export async function exportTimesheet(
  device: Device,
  filter: TimesheetFilter,
  onProgress?: (percent: number) => void,
) {
  const { range, timeZone } = filter;
  const daysUpTo = (day: string) => daysBetween(range.from, day) + 1;
  let content = writeCsv(TIMESHEET_CSV_HEADER, []);

  for (let from = range.from; from <= range.to; from = addDays(from, 7)) {
    const to = earlierOf(addDays(from, 6), range.to);
    const entries = await readExported(device.store.db, { ...filter, range: { from, to } });

    content += csvLines(entries.map((entry) => timesheetCsvRow(entry, timeZone)));
    onProgress?.(Math.floor((100 * daysUpTo(to)) / daysUpTo(range.to)));
  }

  return {
    name: `timesheet-${range.from}-to-${range.to}.csv`,
    mimeType: 'text/csv',
    content,
  };
}

function readExported(db: Db, filter: TimesheetFilter) {
  return filteredSessions(db, filter)
    .leftJoin('project_terms', 'project_terms.id', 'sessions.projectId')
    .leftJoin('clients', 'clients.id', 'project_terms.clientId')
    .select(['start', 'durationSec', 'task', projectName, personName, 'clients.name as clientName'])
    .select(sql<boolean>`${sessionBilledState} = 'billed'`.as('isBilled'))
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();
}
