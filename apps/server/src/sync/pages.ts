import {
  SCOPE_KINDS,
  splitScope,
  tables,
  tablesIn,
  type Scope,
  type TableName,
} from '@focus/domain';
import type { TableMetadata } from 'kysely';

import type { Services } from '../services.ts';

/** A page ends on a whole version, so it can run over by the rest of that version. */
export const PAGE_ROWS = 5000;

interface StoredPage {
  /** A `Page`, as PostgreSQL wrote it. The server passes it on without parsing it. */
  json: string;
  rowCount: number;
  /** Who may read the scope, in the same snapshot as the rows. */
  readerIds: string[];
}

export type ReadPage = (scope: Scope, from: number) => Promise<StoredPage | undefined>;

/** A page is one statement, and so one snapshot. */
export async function createPageReader({ db, pool }: Services): Promise<ReadPage> {
  const metadata = await db.introspection.getTables();
  const statements = new Map(SCOPE_KINDS.map((kind) => [kind, pageSql(tablesIn(kind), metadata)]));

  return async (scope, from) => {
    const { kind } = splitScope(scope);
    const text = kind && statements.get(kind);
    if (!text) return undefined;

    const { rows } = await pool.query<StoredPage>({
      name: `page-${kind}`,
      text,
      values: [scope, from],
    });
    return rows[0];
  };
}

function pageSql(scopeTables: TableName[], metadata: TableMetadata[]): string {
  const firstVersions = [...scopeTables, 'tombstones'].map(
    (table) => `(
      select version from ${table} where scope = $1 and version > $2::bigint
      order by version limit ${PAGE_ROWS})`,
  );

  const asJsonArray = (table: string, columns: string) => `(
    select coalesce(json_agg(found), '[]') from (
      select ${columns} from ${table} where scope = $1 and version > $2 and version <= page.last
    ) as found)`;
  const rowsByTable = scopeTables.map(
    (table) => `'${table}', ${asJsonArray(table, recordColumns(table, metadata))}`,
  );

  return `
    with newer as (
      select version from (${firstVersions.join(' union all ')}) as versions
      order by version limit ${PAGE_ROWS}
    ),
    page as (
      select scopes.version as newest, size.rows,
        case when size.rows = ${PAGE_ROWS} then size.last else scopes.version end as last
      from scopes, (select count(*) as rows, max(version) as last from newer) as size
      where scopes.id = $1
    )
    select
      json_build_object(
        'scope', $1::text, 'from', $2, 'to', page.last, 'hasMore', page.last < page.newest,
        'rows', json_build_object(${rowsByTable.join()}),
        'tombstones', ${asJsonArray('tombstones', '"table", id')}
      )::text as json,
      page.rows as "rowCount",
      array(select distinct "userId"::text from scope_readers where scope = $1) as "readerIds"
    from page`;
}

/** Selects a record's fields so that their JSON is spelled as the record schema spells it. */
function recordColumns(table: TableName, metadata: TableMetadata[]): string {
  const columns = metadata.find(({ name }) => name === table)?.columns ?? [];

  return tables[table].fields
    .map((field) => {
      switch (columns.find(({ name }) => name === field)?.dataType) {
        case 'timestamptz':
          return `to_char("${field}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`;
        case 'numeric':
          return `"${field}"::text`;
        default:
          return `"${field}"`;
      }
    })
    .join();
}
