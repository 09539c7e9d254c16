import { dayOf, entriesByDay, instantAt } from '@focus/domain';

import { hasOverlap, personName, projectColor, projectName } from './session-columns.ts';
import type { Sessions } from './sessions-matching.ts';
import { sessionBilledState } from './timesheet-filter.ts';

export type ListedEntry = Awaited<ReturnType<typeof readEntries>>[number];

/** Any session can come to overlap a listed one. */
export const ENTRY_WATCH = { sessions: true, projects: true, people: true, users: true } as const;

export function readEntries(sessions: Sessions) {
  return sessions
    .select(['id', 'userId', 'projectId', 'task', 'start', 'durationSec', 'source', 'note'])
    .select([projectName, projectColor, personName, hasOverlap])
    .select(sessionBilledState.as('billedState'))
    .orderBy('start', 'desc')
    .orderBy('id')
    .execute();
}

/** The latest days that hold `count` entries. Each day is whole, so that its total is right. */
export async function readEntryDays(
  sessions: Sessions,
  { timeZone, count }: { timeZone: string; count: number },
) {
  const oldest = await sessions
    .select('start')
    .orderBy('start', 'desc')
    .limit(1)
    .offset(count - 1)
    .executeTakeFirst();

  const page = oldest
    ? sessions.where('start', '>=', instantAt(dayOf(oldest.start, timeZone), '00:00', timeZone))
    : sessions;

  return { days: entriesByDay(await readEntries(page), timeZone), mayHaveMore: Boolean(oldest) };
}
