import type { PostgresPool, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/** Each connection keeps what it has prepared, so their number needs a bound. */
const MAX_PREPARED = 500;

/** Has Kysely's statements prepared, since planning a short one costs more than running it. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `statement-${names.size}`);
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),

    async connect() {
      const client = await pool.connect();

      function query<Row>(
        text: string,
        values: readonly unknown[],
      ): Promise<PostgresQueryResult<Row>>;
      function query(cursor: unknown): never;
      function query(text: unknown, values: readonly unknown[] = []): unknown {
        if (typeof text !== 'string') throw new Error('The server does not stream queries');

        // A migration holds several statements, which cannot be prepared. It has no parameters.
        const name = values.length > 0 ? nameOf(text) : undefined;
        return client.query({ name, text, values: [...values] });
      }

      return { query, release: (destroy) => client.release(destroy) };
    },
  };
}
