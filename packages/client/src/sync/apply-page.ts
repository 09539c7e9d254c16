import { splitScope, tables, tablesIn, type Page, type Scope } from '@focus/domain';
import { sql } from 'kysely';

import { forgetGuesses } from '../store/guesses.ts';
import { setServerRows, takeOffWrites } from '../store/overlay.ts';
import type { RowsById } from '../store/rows.ts';
import type { StoreTransaction } from '../store/store.ts';

/** Stores a page with its cursor. Returns false when the device must pull to catch up. */
export async function applyPage(tx: StoreTransaction, page: Page): Promise<boolean> {
  const { scope } = page;
  const cursor = await tx.db
    .selectFrom('cursors')
    .select('version')
    .where('scope', '=', scope)
    .executeTakeFirst();

  if (page.to <= (cursor?.version ?? 0)) return true;
  if (page.from > (cursor?.version ?? 0)) return false;

  // A cursor is set back to 0 to reload its scope. The old rows stay usable until this moment.
  if (cursor?.version === 0) await forgetRowsOf(tx, scope);

  for (const table of tablesIn(splitScope(scope).kind)) {
    const rows: RowsById = new Map();
    for (const tombstone of page.tombstones) {
      if (tombstone.table === table) rows.set(tombstone.id, undefined);
    }
    for (const row of page.rows[table] ?? []) rows.set(row.id, row);
    if (rows.size === 0) continue;

    await forgetGuesses(tx, table, [...rows.keys()]);
    await setServerRows(tx, table, rows);
  }

  await tx.db.replaceInto('cursors').values({ scope, version: page.to }).execute();

  // Before the last page, a row that someone has written again since may be yet to come.
  if (!page.hasMore) {
    await takeOffWrites(tx, (write) =>
      write('scope', '=', scope).and('acceptedVersion', '<=', page.to),
    );
  }
  return !page.hasMore;
}

/** For a scope that the person may no longer read. Unsent writes to it stay queued. */
export async function dropScope(tx: StoreTransaction, scope: Scope): Promise<void> {
  await forgetRowsOf(tx, scope);
  await tx.db.deleteFrom('cursors').where('scope', '=', scope).execute();
}

async function forgetRowsOf(tx: StoreTransaction, scope: Scope): Promise<void> {
  const { kind, ids } = splitScope(scope);

  for (const table of tablesIn(kind)) {
    const [, ...idFields] = tables[table].scope;
    const matches = idFields.map((field, index) => sql`${sql.id(field)} = ${ids[index]}`);

    const { rows } = await sql<{ id: string }>`
      select id from ${sql.table(table)} where ${sql.join(matches, sql` and `)}
      union select rowId from pending_writes where "table" = ${table} and scope = ${scope}
      except select rowId from guesses where "table" = ${table}
    `.execute(tx.db);
    await setServerRows(tx, table, new Map(rows.map(({ id }) => [id, undefined])));
  }
}
