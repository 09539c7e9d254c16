import { invoiceFileName, tableNames, tables, type Scope, type TableName } from '@focus/domain';
import { makeZip } from 'client-zip';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import { invoicePdfKey } from '../invoices/pdf-key.ts';
import type { Services } from '../services.ts';
import { readableVersions } from '../sync/access.ts';
import { listDevices } from './devices.ts';
import { listPasskeys } from './passkeys.ts';

/** A ZIP of every row that the person may read, and their issued PDFs, read one file at a time. */
export function exportAccount(services: Services, userId: string): ReadableStream<Uint8Array> {
  return makeZip(accountFiles(services, userId));
}

async function* accountFiles({ db, pool, files }: Services, userId: string) {
  const scopes = Object.keys(await readableVersions(pool, userId));

  for (const table of tableNames) yield jsonFile(table, await rowsIn(db, table, scopes));
  yield jsonFile('devices', await listDevices(db, userId));
  yield jsonFile('passkeys', await listPasskeys(db, userId));

  const invoices = await db
    .selectFrom('invoices')
    .select(['workspaceId', 'number', 'pdfId'])
    .where(sql<boolean>`scope = any(${scopes})`)
    .execute();
  for (const invoice of invoices) {
    // Two businesses can each have an INV-0001.
    const name = `invoices/${invoice.workspaceId}/${invoiceFileName(invoice.number)}`;
    yield { name, input: await files.read(invoicePdfKey(invoice)) };
  }
}

async function rowsIn(db: Db, table: TableName, scopes: Scope[]): Promise<unknown[]> {
  const fields = sql.join(tables[table].fields.map((field) => sql.id(field)));
  const found = sql`select ${fields} from ${sql.table(table)} where scope = any(${scopes})`;
  return (await found.execute(db)).rows;
}

function jsonFile(name: string, rows: unknown[]) {
  return { name: `data/${name}.json`, input: JSON.stringify(rows, null, 1) };
}
