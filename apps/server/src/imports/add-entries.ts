import { randomUUID } from 'node:crypto';

import {
  entryIdentity,
  projectIdentity,
  type EntryChunk,
  type EntryChunkReply,
  type ImportedEntry,
  type Session,
} from '@focus/domain';
import { sql } from 'kysely';

import { invalid } from '../http/refusal.ts';
import { insertRows, updateRows } from '../sync/rows.ts';
import { countAdded, type ImportContext } from './import-record.ts';
import { anyOf, recallRows, rememberRows } from './ledger.ts';
import { addPeopleOf, userIdOf } from './people.ts';
import { findOrAddProjects } from './projects.ts';

interface Candidate {
  identity: string;
  entry: ImportedEntry;
  session: Session;
}

export async function addEntries(
  context: ImportContext,
  chunk: EntryChunk,
): Promise<EntryChunkReply> {
  const entries = new Map(chunk.entries.map((entry) => [identityOf(context, entry), entry]));
  const knownIds = await recallRows(context, 'sessions', [...entries.keys()]);
  const unknown = [...entries].filter(([identity]) => !knownIds.has(identity));

  const needed = new Set(unknown.map(([, entry]) => projectIdentity(entry)));
  const projects = chunk.projects.filter((project) => needed.has(projectIdentity(project)));
  const projectIds = await findOrAddProjects(context, projects, chunk.ownCurrency);

  const candidates = unknown.map(([identity, entry]) => {
    const projectId = projectIds.get(projectIdentity(entry));
    if (!projectId) throw invalid('An entry names a project that was not sent with it.');
    return { identity, entry, session: sessionOf(context, entry, projectId) };
  });
  const added = await withoutRecordedTime(context, candidates);

  await addPeopleOf(
    context,
    added.map(({ entry }) => entry),
  );
  await insertRows(
    context,
    'sessions',
    added.map(({ session }) => session),
  );
  await rememberRows(
    context,
    'sessions',
    added.map(({ identity, session }) => ({ identity, id: session.id })),
  );
  await countAdded(context, added.length);

  const billedIds = [...entries].flatMap(([identity, entry]) =>
    entry.isBilledElsewhere ? (knownIds.get(identity) ?? []) : [],
  );
  return { addedCount: added.length, nowBilledCount: await markBilled(context, billedIds) };
}

/** An entry that names nobody is the importer's, and so differs from another owner's. */
function identityOf({ userId }: ImportContext, entry: ImportedEntry): string {
  return [entryIdentity(entry), entry.repeat, entry.person ? '' : userId].join('\n');
}

function sessionOf(context: ImportContext, entry: ImportedEntry, projectId: string): Session {
  const { task, note, start, durationSec, isBillable, isBilledElsewhere } = entry;
  return {
    id: randomUUID(),
    workspaceId: context.workspaceId,
    userId: userIdOf(context, entry),
    projectId,
    boardId: null,
    cardId: null,
    task,
    note,
    start,
    durationSec,
    isBillable,
    source: 'import',
    isEdited: false,
    invoiceId: null,
    isBilledElsewhere,
    importId: context.record.id,
  };
}

/**
 * Leaves out time that came here another way, as all of our own CSV did: the same person and
 * project, starting in the same minute and lasting as many.
 */
async function withoutRecordedTime({ db, record }: ImportContext, candidates: Candidate[]) {
  const timed = candidates
    .filter(({ entry }) => entry.clockSec !== null)
    .map(({ entry: { person, repeat, twinStart }, session }) => {
      const { id, userId, projectId, start, durationSec } = session;
      return { id, userId, projectId, start, twinStart, durationSec, person, repeat };
    });

  const { rows } = await sql<{ id: string }>`
    select id from jsonb_to_recordset(${JSON.stringify(timed)}) as entry (
      id uuid, "userId" uuid, "projectId" uuid, start timestamptz, "twinStart" timestamptz,
      "durationSec" integer, person text, repeat integer
    )
    where entry.repeat < (
      select count(*)
      from (values (entry.start), (entry."twinStart")) as meant (start),
        sessions join people using ("workspaceId", "userId")
      where sessions."projectId" = entry."projectId"
        and sessions.start >= date_trunc('minute', meant.start)
        and sessions.start < date_trunc('minute', meant.start) + interval '1 minute'
        and sessions."durationSec" / 60 = entry."durationSec" / 60
        and sessions."importId" is distinct from ${record.id}
        and (sessions."userId" = entry."userId" or people."displayName" = entry.person)
    )
  `.execute(db);

  const recordedIds = new Set(rows.map(({ id }) => id));
  return candidates.filter(({ session }) => !recordedIds.has(session.id));
}

/** A later export can show that time from an earlier one has been invoiced since. */
async function markBilled(context: ImportContext, sessionIds: string[]): Promise<number> {
  const sessions = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', anyOf(sessionIds))
    .where('isBilledElsewhere', '=', false)
    .where('invoiceId', 'is', null)
    .execute();

  await updateRows(context, 'sessions', sessions, { isBilledElsewhere: true });
  return sessions.length;
}
