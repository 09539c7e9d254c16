import { tableNames, tables } from '@focus/domain';
import { openNodeSqlite } from '@focus/server/dev/node-sqlite';
import { expect, test } from 'vitest';

import { openStore } from '../../src/store/store.ts';

const { db } = await openStore(openNodeSqlite());
const metadata = await db.introspection.getTables();

const fieldsOf = (table, matches) =>
  tables[table].record.props.filter(matches).map(({ key }) => key);

test.each(tableNames)(
  'the %s table has the fields of its record, nullable where they are',
  (table) => {
    const { columns } = metadata.find(({ name }) => name === table);
    const fields = tables[table].record.props.map(({ key, value }) => [key, value.allows(null)]);

    expect(Object.fromEntries(columns.map(({ name, isNullable }) => [name, isNullable]))).toEqual(
      Object.fromEntries(fields),
    );
  },
);

test.each(tableNames)('in %s, the booleans and only they are named is… or has…', (table) => {
  expect(fieldsOf(table, ({ value }) => value.allows(true))).toEqual(
    fieldsOf(table, ({ key }) => /^(is|has)[A-Z]/.test(key)),
  );
});

test.each(tableNames)(
  'in %s, the lists and objects and only they have a name that is read as JSON',
  (table) => {
    const jsonNames = tableNames.flatMap((name) => [...tables[name].sets, ...tables[name].json]);

    expect(fieldsOf(table, ({ value }) => value.overlaps('object'))).toEqual(
      fieldsOf(table, ({ key }) => jsonNames.includes(key)),
    );
  },
);

test('data from a newer version of the app is left alone', async () => {
  const database = openNodeSqlite();
  await database.all('pragma user_version = 999', []);

  await expect(openStore(database)).rejects.toThrow('Update the app');
});
