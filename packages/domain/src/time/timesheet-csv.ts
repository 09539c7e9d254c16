import { wallClockOf } from '../calendar/days.ts';
import { endOfEntry } from './entry-times.ts';
import type { Session } from './records.ts';

export const TIMESHEET_CSV_HEADER = [
  'date',
  'start',
  'end',
  'duration_hours',
  'task',
  'project',
  'client',
  'user',
  'billed',
];

interface ExportedEntry extends Pick<Session, 'start' | 'durationSec' | 'task'> {
  projectName: string;
  clientName: string | null;
  personName: string;
  isBilled: boolean;
}

export function timesheetCsvRow(entry: ExportedEntry, timeZone: string): string[] {
  const start = wallClockOf(entry.start, timeZone);
  const end = wallClockOf(endOfEntry(entry), timeZone);

  return [
    start.slice(0, 10),
    start.slice(11),
    end.slice(11),
    (entry.durationSec / 3600).toFixed(4),
    entry.task,
    entry.projectName,
    entry.clientName ?? '',
    entry.personName,
    entry.isBilled ? 'yes' : 'no',
  ];
}
