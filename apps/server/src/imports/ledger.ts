import { derivedId, MAX_ITEMS_PER_CHUNK } from '@focus/domain';
import { sql } from 'kysely';

import type { ImportContext } from './import-record.ts';
import type { ImportedTable } from './tables.ts';

export const anyOf = (ids: string[]) => sql<string>`any(${ids}::uuid[])`;

/**
 * Keys are made here and include the workspace, and the rows themselves get random ids. So
 * nothing that a device sends can claim or block a row of another workspace.
 */
const keyOf = ({ workspaceId }: ImportContext, table: ImportedTable, identity: string) =>
  derivedId('imported', workspaceId, table, identity);

/** The row that each of these identities became, for those that were imported before. */
export async function recallRows(
  context: ImportContext,
  table: ImportedTable,
  identities: string[],
): Promise<Map<string | undefined, string>> {
  const byKey = new Map(identities.map((identity) => [keyOf(context, table, identity), identity]));
  const known = await context.db
    .selectFrom('imported_rows')
    .select(['key', 'rowId'])
    .where('key', '=', anyOf([...byKey.keys()]))
    .execute();
  return new Map(known.map(({ key, rowId }) => [byKey.get(key), rowId]));
}

export async function rememberRows(
  context: ImportContext,
  table: ImportedTable,
  rows: { identity: string; id: string }[],
): Promise<void> {
  if (rows.length === 0) return;

  const keys = rows.map(({ identity }) => keyOf(context, table, identity));
  await sql`
    insert into imported_rows (key, "rowId", "workspaceId", "importId", "table")
    select *, ${context.workspaceId}::uuid, ${context.record.id}::uuid, ${table}
    from unnest(${keys}::uuid[], ${rows.map(({ id }) => id)}::uuid[])
    on conflict (key) do update set "rowId" = excluded."rowId", "importId" = excluded."importId"
  `.execute(context.db);
}

function ledgerOf({ db, workspaceId, record }: ImportContext, table: ImportedTable) {
  return db
    .selectFrom('imported_rows')
    .select(['key', 'rowId'])
    .where((where) => where.and({ workspaceId, importId: record.id, table }));
}

export async function rowsMadeBy(context: ImportContext, table: ImportedTable): Promise<string[]> {
  return (await ledgerOf(context, table).execute()).map(({ rowId }) => rowId);
}

/** Takes a chunk of the import's rows off the ledger, but none that is on an invoice. */
export async function forgetRows(context: ImportContext, table: ImportedTable): Promise<string[]> {
  const chunk = await ledgerOf(context, table)
    .where(sql`(select "invoiceId" from sessions where id = "rowId")`, 'is', null)
    .limit(MAX_ITEMS_PER_CHUNK)
    .execute();

  await context.db
    .deleteFrom('imported_rows')
    .where('key', '=', anyOf(chunk.map(({ key }) => key)))
    .execute();
  return chunk.map(({ rowId }) => rowId);
}
