import { userInfo } from 'node:os';

import pg from 'pg';

/** Suits a PostgreSQL server on this computer that knows the current user. */
export const databaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/focus_dev`;

export class DatabaseUnreachable extends Error {}

const UNKNOWN_DATABASE = '3D000';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement, such as `create database`, from the server's maintenance database. */
export function administer(statement: string): Promise<void> {
  return runOn(urlOfDatabase('postgres'), statement);
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runOn(databaseUrl, 'select');
  } catch (error) {
    const cause = error instanceof DatabaseUnreachable ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE)) throw error;

    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await administer(`create database ${pg.escapeIdentifier(name)}`);
  }
}

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });

  try {
    await client.connect();
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || 'nothing is listening there';
    throw new DatabaseUnreachable(
      `Cannot reach PostgreSQL at ${client.host}:${client.port} (${reason}).\n` +
        'Start it, or set DATABASE_URL, such as postgres://user:password@localhost:5432/focus_dev',
      { cause },
    );
  }

  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
