import { newClient, type Client, type ClientDetails } from '@focus/domain';
import { sql } from 'kysely';

import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import { firstWorkspaceId } from './workspaces.ts';

/** The clients of every workspace that the person owns, archived ones too, by name. */
export const clientList = () =>
  query({
    key: ['clientList'],
    watch: { clients: true },
    read: ({ db }) =>
      db
        .selectFrom('clients')
        .selectAll()
        .orderBy(sql`name collate nocase`)
        .execute(),
  });

export const clientById = (clientId: string) =>
  query({
    key: ['clientById', clientId],
    watch: { clients: rowsWhere((client) => client.id === clientId) },
    read: ({ db }) => findRow(db, 'clients', clientId),
  });

/** In the person's first workspace unless another is given. */
export async function createClient(
  device: Device,
  fields: Pick<Client, 'name'> & Partial<Omit<Client, 'id'>>,
): Promise<string> {
  const id = device.newId();

  await device.change('Add client', async (reader) => {
    const workspaceId = fields.workspaceId ?? (await firstWorkspaceId(reader));
    return [create('clients', newClient({ ...fields, id, workspaceId }))];
  });
  return id;
}

export function editClient(device: Device, clientId: string, fields: Partial<ClientDetails>) {
  return device.change('Edit client', [update('clients', clientId, fields)]);
}

export function setClientArchived(device: Device, clientId: string, isArchived: boolean) {
  return device.change(isArchived ? 'Archive client' : 'Unarchive client', [
    update('clients', clientId, { archivedAt: isArchived ? device.now() : null }),
  ]);
}
