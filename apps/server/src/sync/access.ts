import type { Scope, Versions } from '@focus/domain';
import type pg from 'pg';

import type { Db } from '../db/connect.ts';

export async function canRead(db: Db, userId: string, scope: Scope): Promise<boolean> {
  const reader = await db
    .selectFrom('scope_readers')
    .select('userId')
    .where('scope', '=', scope)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return reader !== undefined;
}

/** The newest version of every scope that the person may read. */
export async function readableVersions(pool: pg.Pool, userId: string): Promise<Versions> {
  // Prepared, since planning the view takes longer than running it.
  const { rows } = await pool.query<{ scope: Scope; version: number }>({
    name: 'readable-versions',
    text: `
      select scope, (select version from scopes where id = scope)
      from scope_readers where "userId" = $1 group by scope order by scope`,
    values: [userId],
  });
  return Object.fromEntries(rows.map(({ scope, version }) => [scope, version]));
}
