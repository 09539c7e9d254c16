import { businessLabel, InputError, type OwnerRemoval, type Workspace } from '@focus/domain';
import { sql } from 'kysely';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { query, rowsWhere, type Reader } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import { sendCommand } from '../sync/send-command.ts';

/** The workspaces that the person owns, with the one that they have had longest first. */
export const ownedWorkspaces = () =>
  query({
    key: ['ownedWorkspaces'],
    watch: { workspaces: true, owners: true },
    async read({ db, userId }) {
      const firstOwnerName = sql<string>`(
        select displayName from owners where workspaceId = workspaces.id order by joinedAt limit 1
      )`;
      const workspaces = await db
        .selectFrom('workspaces')
        .innerJoin('owners', 'owners.workspaceId', 'workspaces.id')
        .select(['workspaces.id', 'businessName', 'timeZone', firstOwnerName.as('ownerName')])
        .where('owners.userId', '=', userId)
        .orderBy('owners.joinedAt')
        .execute();

      return workspaces.map(({ ownerName, ...workspace }) => ({
        ...workspace,
        label: businessLabel(workspace.businessName, ownerName),
      }));
    },
  });

/** Where new things go unless the person picks another workspace. */
export async function firstWorkspaceId(reader: Reader): Promise<string> {
  const [first] = await ownedWorkspaces().read(reader);
  if (!first) throw new InputError('Your account is still loading. Try again in a moment.');
  return first.id;
}

export const businessProfile = (workspaceId: string) =>
  query({
    key: ['businessProfile', workspaceId],
    watch: { workspaces: rowsWhere((workspace) => workspace.id === workspaceId) },
    read: ({ db }) => findRow(db, 'workspaces', workspaceId),
  });

export const lastIssuedNumbers = (workspaceId: string) =>
  query({
    key: ['lastIssuedNumbers', workspaceId],
    watch: { invoices: true },
    read: ({ db }) =>
      db
        .selectFrom('invoices')
        .select(({ fn }) => ['numberPrefix as prefix', fn.max('sequence').as('sequence')])
        .where('workspaceId', '=', workspaceId)
        .groupBy('numberPrefix')
        .execute(),
  });

export const workspaceOwners = (workspaceId: string) =>
  query({
    key: ['workspaceOwners', workspaceId],
    watch: { owners: rowsWhere((owner) => owner.workspaceId === workspaceId) },
    read: ({ db }) =>
      db
        .selectFrom('owners')
        .selectAll()
        .where('workspaceId', '=', workspaceId)
        .orderBy('joinedAt')
        .orderBy('displayName')
        .execute(),
  });

export function editBusinessProfile(
  device: Device,
  workspaceId: string,
  fields: Partial<Omit<Workspace, 'id' | 'createdAt'> & { isNumberConfirmed: true }>,
) {
  return device.change('Edit business profile', [update('workspaces', workspaceId, fields)]);
}

/** Also for leaving. The server decides, since it may have to give the person a new workspace. */
export function removeOwner(device: Device, { workspaceId, userId }: OwnerRemoval) {
  return sendCommand(device, '/api/owners/remove', { workspaceId, userId });
}
