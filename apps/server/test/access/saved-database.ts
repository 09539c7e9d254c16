/** A request that changes nothing may still leave its answer, take a version or spend a challenge. */
const BOOKKEEPING = ['changes', 'scopes', 'passkey_challenges'];

/** Saves every table, so that each attempt can start from the same rows. */
export async function saveDatabase({ db, pool }) {
  const tables = (await db.introspection.getTables())
    .filter(({ schema, isView }) => schema === 'public' && !isView)
    .map(({ name }) => name);

  await pool.query('create schema saved');
  for (const table of tables) await pool.query(`create table saved.${table} as table ${table}`);

  // References are checked at the end of a statement, so within one the order is free.
  const onAllTables = (statementFor) =>
    `with ${tables.map((table) => `${table}_done as (${statementFor(table)})`).join()} select`;
  const clear = onAllTables((table) => `delete from ${table}`);
  const refill = onAllTables((table) => `insert into ${table} table saved.${table}`);

  const allRows = tables
    .filter((table) => !BOOKKEEPING.includes(table))
    .map((table) => `select ${table}::text as row from ${table}`);
  const text = `select md5(string_agg(row, '' order by row collate "C")) from (${allRows.join(' union all ')}) as rows`;
  const fingerprint = async () => (await pool.query({ name: 'all-rows', text })).rows[0].md5;
  const saved = await fingerprint();

  const restore = () => pool.query(`${clear}; ${refill}`);

  return {
    restore,
    /** Resolves to whether there was anything to undo. */
    async undo() {
      if ((await fingerprint()) === saved) return false;

      await restore();
      return true;
    },
  };
}
