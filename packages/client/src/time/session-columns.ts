import { sql } from 'kysely';

/** A session can arrive a moment before the rows that name its project and its person. */
export const projectName = sql<string>`coalesce(
  (select name from projects where projects.id = sessions.projectId), ''
)`.as('projectName');

export const projectColor = sql<number | null>`(
  select color from projects where projects.id = sessions.projectId
)`.as('color');

export const personName = sql<string>`coalesce(
  (select displayName from users where users.id = sessions.userId),
  (select displayName from people
    where people.workspaceId = sessions.workspaceId and people.userId = sessions.userId),
  ''
)`.as('personName');

export const sessionCount = sql<number>`count(*)`.as('count');

export const totalSec = sql<number>`total(sessions.durationSec)`.as('totalSec');

/** Times are shown and typed to the minute, so entries that share less than one only touch. */
const SHORTEST_OVERLAP_SEC = 60;

const INSTANT = '%Y-%m-%dT%H:%M:%fZ';

/** The bounds on `other.start` change no answer. They keep the search to a stretch of the index. */
export const hasOverlap = sql<boolean>`exists (
  select 1 from sessions as other
  where other.userId = sessions.userId
    and other.id != sessions.id
    and other.start < strftime(${INSTANT}, sessions.start, sessions.durationSec || ' seconds')
    and other.start > strftime(
      ${INSTANT}, sessions.start, (select -max(durationSec) from sessions) || ' seconds'
    )
    and min(
      unixepoch(other.start) + other.durationSec,
      unixepoch(sessions.start) + sessions.durationSec
    ) - unixepoch(max(other.start, sessions.start)) >= ${SHORTEST_OVERLAP_SEC}
)`.as('hasOverlap');
