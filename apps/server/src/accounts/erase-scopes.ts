import { tableNames, type Scope } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/**
 * Ends whole scopes, whose rows `deleteTheirRows` deletes. That takes no tombstones, since a
 * device drops all that it has of a scope once it may no longer read it.
 */
export async function eraseScopes(
  tx: SyncTransaction,
  scopes: Scope[],
  deleteTheirRows: () => Promise<unknown>,
): Promise<void> {
  const { db } = tx;
  const anyOfThem = sql<Scope>`any(${scopes})`;
  await tx.lock(scopes);

  const readers = await db
    .selectFrom('scope_readers')
    .select('userId')
    .distinct()
    .where('scope', '=', anyOfThem)
    .execute();
  for (const { userId } of readers) tx.publish({ type: 'accessChanged', userId });

  await deleteJobsAbout(db, scopes);
  await deleteTheirRows();
  await db.deleteFrom('tombstones').where('scope', '=', anyOfThem).execute();
  await db.deleteFrom('scopes').where('id', '=', anyOfThem).execute();
}

/** A job names rows by their ids, and the queue keeps finished jobs for days. */
async function deleteJobsAbout(db: Db, scopes: Scope[]): Promise<void> {
  const rowIds = tableNames.map(
    (table) => sql`select id from ${sql.table(table)} where scope = any(${scopes})`,
  );

  await sql`
    delete from pgboss.job where id in (
      select id from pgboss.job, regexp_matches(data::text, ${UUID}, 'g') as named
      where named[1]::uuid in (${sql.join(rowIds, sql` union all `)})
    )
  `.execute(db);
}
