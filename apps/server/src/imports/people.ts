import { derivedId, personId, personIdentity, timeScope, type ImportedEntry } from '@focus/domain';
import { sql } from 'kysely';

import { insertRows, withdrawRows } from '../sync/rows.ts';
import { addPerson } from '../time/session-effects.ts';
import type { ImportContext } from './import-record.ts';
import { anyOf } from './ledger.ts';
import { tellReadersOf } from './tell-readers.ts';

const isImporters = (entry: ImportedEntry) => entry.isMine || entry.person.trim() === '';

/** Anyone but the importer gets an id that no account has, so a name in a file grants nothing. */
export function userIdOf({ userId, workspaceId }: ImportContext, entry: ImportedEntry): string {
  if (isImporters(entry)) return userId;
  return derivedId('imported person', workspaceId, personIdentity(entry));
}

export async function addPeopleOf(context: ImportContext, entries: ImportedEntry[]) {
  const { db, workspaceId } = context;
  if (entries.some(isImporters)) await addPerson(context, context);

  const others = entries.filter((entry) => !isImporters(entry));
  const oneEach = new Map(others.map((entry) => [personIdentity(entry), entry]));
  const people = [...oneEach.values()].map((entry) => {
    const userId = userIdOf(context, entry);
    return { id: personId(workspaceId, userId), workspaceId, userId, displayName: entry.person };
  });

  const known = await db
    .selectFrom('people')
    .select('id')
    .where('id', '=', anyOf(people.map(({ id }) => id)))
    .execute();
  const unknown = people.filter((person) => !known.some(({ id }) => id === person.id));
  await insertRows(context, 'people', unknown);
}

/** Takes back those of these people who have no account and no time left. */
export async function withdrawPeopleWithoutTime(context: ImportContext, userIds: string[]) {
  const { db, workspaceId } = context;
  const people = await db
    .selectFrom('people')
    .select(['id', 'userId'])
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', anyOf(userIds))
    .where(sql<boolean>`not exists (select from users where id = people."userId")`)
    .where(sql<boolean>`not exists (select from sessions where scope = people.scope)`)
    .execute();

  const addresses = people.map(({ id, userId }) => ({ id, scope: timeScope(workspaceId, userId) }));
  await tellReadersOf(
    context,
    addresses.map(({ scope }) => scope),
  );
  await withdrawRows(context, 'people', addresses);
}
