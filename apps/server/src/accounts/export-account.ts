import { invoiceFileName, tableNames, tables, type Scope, type TableName } from '@focus/domain';
import { makeZip } from 'client-zip';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import { invoicePdfKey } from '../invoices/pdf-key.ts';
import type { Services } from '../services.ts';
import { readableVersions } from '../sync/access.ts';
import { listDevices } from './devices.ts';
import { listPasskeys } from './passkeys.ts';

const BATCH_ROWS = 2000;

type Batches = AsyncIterable<unknown[]> | unknown[][];

/** A ZIP of every row that the person may read, and their issued PDFs. */
export function exportAccount(services: Services, userId: string): ReadableStream<Uint8Array> {
  return makeZip(accountFiles(services, userId));
}

async function* accountFiles({ db, pool, files }: Services, userId: string) {
  const scopes = Object.keys(await readableVersions(pool, userId));

  for (const table of tableNames) yield jsonFile(table, rowsIn(db, table, scopes));
  yield jsonFile('devices', [await listDevices(db, userId)]);
  yield jsonFile('passkeys', [await listPasskeys(db, userId)]);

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

/** In batches, so that years of time entries never sit in memory at once. */
async function* rowsIn(db: Db, table: TableName, scopes: Scope[]) {
  const fields = sql.join(tables[table].fields.map((field) => sql.id(field)));
  const listed = await sql<{ id: string }>`
    select id from ${sql.table(table)} where scope = any(${scopes})
  `.execute(db);

  for (let start = 0; start < listed.rows.length; start += BATCH_ROWS) {
    const ids = listed.rows.slice(start, start + BATCH_ROWS).map(({ id }) => id);
    const batch = sql`select ${fields} from ${sql.table(table)} where id = any(${ids})`;
    yield (await batch.execute(db)).rows;
  }
}

function jsonFile(name: string, batches: Batches) {
  return { name: `data/${name}.json`, input: asJsonArray(batches) };
}

/** One row a line. */
async function* asJsonArray(batches: Batches) {
  let count = 0;

  yield '[';
  for await (const rows of batches) {
    yield rows.map((row) => (count++ === 0 ? '\n' : ',\n') + JSON.stringify(row)).join('');
  }
  yield '\n]\n';
}
