import { tableNames, tables } from '@focus/domain';
import { expect, test } from 'vitest';

import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();
const metadata = await server.services.db.introspection.getTables();

test.each(tableNames)(
  'the %s table has the fields of its record, nullable where they are',
  (table) => {
    const { columns } = metadata.find(({ name }) => name === table);
    const fields = tables[table].record.props.map(({ key, value }) => [key, value.allows(null)]);

    expect(Object.fromEntries(columns.map(({ name, isNullable }) => [name, isNullable]))).toEqual({
      ...Object.fromEntries(fields),
      scope: false,
      version: false,
      fieldTimes: false,
    });
  },
);
