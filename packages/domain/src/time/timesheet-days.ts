import { dayOf, instantAt } from '../calendar/days.ts';
import type { Day } from '../fields.ts';
import type { Session } from './records.ts';

export interface TimesheetDay<Entry> {
  day: Day;
  totalSec: number;
  tasks: TimesheetTask<Entry>[];
}

/** One person's entries for one task on one day. */
export interface TimesheetTask<Entry> {
  key: string;
  totalSec: number;
  entries: [Entry, ...Entry[]];
}

type Timed = Pick<Session, 'userId' | 'projectId' | 'task' | 'start' | 'durationSec'>;

/** Takes the latest entry first, and keeps that order. An entry belongs to the day that it starts on. */
export function entriesByDay<Entry extends Timed>(
  entries: Entry[],
  timeZone: string,
): TimesheetDay<Entry>[] {
  const days: TimesheetDay<Entry>[] = [];
  const tasks = new Map<string, TimesheetTask<Entry>>();
  let current: TimesheetDay<Entry> | undefined;
  let midnight = '';

  for (const entry of entries) {
    // Asking the time zone is slow, so it is asked once a day.
    if (!current || entry.start < midnight) {
      current = { day: dayOf(entry.start, timeZone), totalSec: 0, tasks: [] };
      midnight = instantAt(current.day, '00:00', timeZone);
      days.push(current);
    }
    current.totalSec += entry.durationSec;

    const key = [current.day, entry.userId, entry.projectId, entry.task].join();
    const known = tasks.get(key);
    if (known) {
      known.entries.push(entry);
      known.totalSec += entry.durationSec;
    } else {
      const task: TimesheetTask<Entry> = { key, totalSec: entry.durationSec, entries: [entry] };
      tasks.set(key, task);
      current.tasks.push(task);
    }
  }
  return days;
}
