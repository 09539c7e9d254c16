import { randomUUID } from 'node:crypto';

import {
  CLIENT_DEFAULTS,
  comparableName,
  newClient,
  type Client,
  type ImportedProject,
} from '@focus/domain';
import { sql } from 'kysely';

import { insertRows, updateRows } from '../sync/rows.ts';
import type { ImportContext } from './import-record.ts';
import { anyOf, recallRows, rememberRows } from './ledger.ts';

/** The project's client, found as projects are found. Undefined where it has none. */
export async function findOrAddClient(
  context: ImportContext,
  { client: name, clientRate, currency }: ImportedProject,
  ownCurrency: string = CLIENT_DEFAULTS.currency,
): Promise<Client | undefined> {
  if (!name) return undefined;

  const { db, workspaceId } = context;
  const identity = comparableName(name);
  const madeBefore = await recallRows(context, 'clients', [identity]);
  const existing = await db
    .selectFrom('clients')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('archivedAt', (order) => order.desc().nullsFirst())
    .execute();

  const found =
    existing.find(({ id }) => id === madeBefore.get(identity)) ??
    existing.find((client) => comparableName(client.name) === identity);
  if (found) return found;

  const client = newClient({
    id: randomUUID(),
    workspaceId,
    name,
    currency: currency ?? ownCurrency,
    defaultRate: clientRate ?? '0',
  });
  await insertRows(context, 'clients', [client]);
  await rememberRows(context, 'clients', [{ identity, id: client.id }]);
  return client;
}

function clientsOf({ db }: ImportContext, projectIds: string[]) {
  const ids = db.selectFrom('project_terms').select('clientId').where('id', '=', anyOf(projectIds));
  return db.selectFrom('clients').selectAll().where('id', 'in', ids);
}

/** Archives the clients of these projects that an import made and that have no other work. */
export async function archiveIdleClients(context: ImportContext, projectIds: string[]) {
  const clients = await clientsOf(context, projectIds)
    .where('archivedAt', 'is', null)
    .where(sql<boolean>`exists (select from imported_rows where "rowId" = clients.id)`)
    .where(
      sql<boolean>`not exists (
        select from project_terms join projects using (id)
        where "clientId" = clients.id and projects."archivedAt" is null)`,
    )
    .execute();
  await updateRows(context, 'clients', clients, { archivedAt: context.now });
}

export async function restoreClientsOf(context: ImportContext, projectIds: string[]) {
  const clients = await clientsOf(context, projectIds)
    .where('archivedAt', 'is not', null)
    .execute();
  await updateRows(context, 'clients', clients, { archivedAt: null });
}
