import { SECOND_MS } from '@focus/domain';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Config } from '../config.ts';
import { withPreparedStatements } from './prepared-pool.ts';
import type { Database } from './schema.ts';

export type Db = Kysely<Database>;

/** Values come back as the record schemas have them. A `Date` would shift a day by the host's zone. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (time) => new Date(time).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

export function connect({
  config,
  logger,
}: {
  config: Pick<Config, 'DATABASE_URL'>;
  logger: FastifyBaseLogger;
}) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: 10 * SECOND_MS,
    options: '-c timezone=UTC -c jit=off',
    types,
  });

  // Without listeners a lost connection ends the process. The pool hears only of idle ones.
  const warn = (error: Error) => logger.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', warn);
  pool.on('acquire', (client) => client.on('error', warn));
  pool.on('release', (_error, client) => client.off('error', warn));

  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
  });
  return { db, pool };
}
