import { tableNames, tables } from '@focus/domain';
import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type KyselyPlugin,
  type UnknownRow,
} from 'kysely';

import type { SqlDriver, SqlValue } from '../adapters.ts';
import type { Db } from './schema.ts';

/** Kysely lets one caller at a time use the connection, so transactions never interleave. */
export function connect(database: SqlDriver): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(database),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
    plugins: [decodeColumns],
  });
}

/** A list of any length as one parameter, for use with `in`. */
export function listOf(values: string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

function createDriver(database: SqlDriver): Driver {
  const run = async (statement: string) => void (await database.all(statement, []));
  const nothing = () => Promise.resolve();

  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      const rows = await database.all(query.sql, query.parameters.map(encode));
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('The device database does not stream');
    },
  };

  return {
    init: nothing,
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    rollbackTransaction: () => run('rollback').catch(ignoreIfRolledBack),
    releaseConnection: nothing,
    destroy: nothing,
  };
}

/** On a full disk SQLite rolls back by itself, and a second error would hide the first. */
function ignoreIfRolledBack(error: unknown): void {
  if (!String(error).includes('no transaction is active')) throw error;
}

function encode(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

const BOOLEAN_NAME = /^(?:is|has)[A-Z]/;
const JSON_NAMES = new Set(
  tableNames.flatMap((name) => [...tables[name].sets, ...tables[name].json]),
);

/**
 * SQLite has neither booleans nor lists, so a result column is decoded by its name: `isDone` and
 * `hasTime` are booleans, and a column named like a record's list or object field is JSON.
 */
const decodeColumns: KyselyPlugin = {
  transformQuery: ({ node }) => node,

  transformResult({ result }) {
    for (const name of Object.keys(result.rows[0] ?? {})) {
      if (BOOLEAN_NAME.test(name)) decodeColumn(result.rows, name, Boolean);
      if (JSON_NAMES.has(name))
        decodeColumn(result.rows, name, (text): unknown => JSON.parse(String(text)));
    }
    return Promise.resolve(result);
  },
};

function decodeColumn(rows: UnknownRow[], name: string, decode: (value: unknown) => unknown) {
  for (const row of rows) {
    if (row[name] !== null) row[name] = decode(row[name]);
  }
}
