import { randomUUID } from 'node:crypto';

import {
  createProjectFinder,
  derivedId,
  PROJECT_COLOR_COUNT,
  projectIdentity,
  type Client,
  type ImportedProject,
  type Project,
} from '@focus/domain';
import { sql } from 'kysely';

import { findRow, insertRows, updateRows } from '../sync/rows.ts';
import { archiveIdleClients, findOrAddClient, restoreClientsOf } from './clients.ts';
import type { ImportContext } from './import-record.ts';
import { anyOf, recallRows, rememberRows } from './ledger.ts';

/**
 * The id of each project, by its identity: the one that an import made for it, even if renamed
 * since, or else one of that name, or else a new one. Existing projects keep their terms.
 */
export async function findOrAddProjects(
  context: ImportContext,
  wanted: ImportedProject[],
  ownCurrency?: string,
): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  if (wanted.length === 0) return ids;

  const existing = await context.db
    .selectFrom('projects')
    .innerJoin('project_terms', 'project_terms.id', 'projects.id')
    .leftJoin('clients', 'clients.id', 'project_terms.clientId')
    .select(['projects.id', 'projects.name as project', 'clients.name as client'])
    .where('projects.workspaceId', '=', context.workspaceId)
    .orderBy('projects.archivedAt', (order) => order.desc().nullsFirst())
    .orderBy('projects.id')
    .execute();
  const findByName = createProjectFinder(existing);
  const madeBefore = await recallRows(context, 'projects', wanted.map(projectIdentity));

  let count = existing.length;
  for (const [identity, project] of new Map(wanted.map((one) => [projectIdentity(one), one]))) {
    const found = existing.find(({ id }) => id === madeBefore.get(identity)) ?? findByName(project);
    const color = found ? 0 : count++ % PROJECT_COLOR_COUNT;
    ids.set(identity, found?.id ?? (await addProject(context, project, { color, ownCurrency })));
  }

  await restoreUndoneProjects(context, [...ids.values()]);
  return ids;
}

async function addProject(
  context: ImportContext,
  terms: ImportedProject,
  { color, ownCurrency }: { color: number; ownCurrency?: string },
): Promise<string> {
  const { workspaceId } = context;
  const { project: name, isBillable } = terms;
  const id = await newProjectId(context, terms);
  const client = await findOrAddClient(context, terms, ownCurrency);

  await insertRows(context, 'projects', [
    { id, workspaceId, name, color, isBillable, archivedAt: null },
  ]);
  await insertRows(context, 'project_terms', [
    { id, workspaceId, clientId: client?.id ?? null, hourlyRate: ownRateOf(terms, client) },
  ]);
  await rememberRows(context, 'projects', [{ identity: projectIdentity(terms), id }]);
  if (client?.archivedAt) await restoreClientsOf(context, [id]);
  return id;
}

/**
 * Importing again after a restore gives the same id, so time that devices recorded on the project
 * finds it. Anyone can work that id out and take it first, which must not block the import.
 */
async function newProjectId({ db, workspaceId }: ImportContext, terms: ImportedProject) {
  const id = derivedId('imported project', workspaceId, projectIdentity(terms));
  return (await findRow(db, 'projects', id)) ? randomUUID() : id;
}

/** A rate in another currency than the client's is of no use, and the client's needs no copy. */
function ownRateOf({ rate, currency }: ImportedProject, client: Client | undefined) {
  if (!client) return rate;
  if (currency !== null && currency !== client.currency) return null;
  return rate === client.defaultRate ? null : rate;
}

function unusedProjects({ db }: ImportContext, ids: string[]) {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .where(sql<boolean>`not exists (select from sessions where "projectId" = projects.id)`)
    .where(sql<boolean>`not exists (select from boards where "projectId" = projects.id)`);
}

const idsOf = (projects: Project[]) => projects.map(({ id }) => id);

/**
 * Archives those of these projects that an import made and that hold nothing now. They are not
 * deleted, because a device that is offline may have recorded time on them.
 */
export async function archiveUndoneProjects(context: ImportContext, ids: string[]) {
  const projects = await unusedProjects(context, ids)
    .where('archivedAt', 'is', null)
    .where(sql<boolean>`exists (select from imported_rows where "rowId" = projects.id)`)
    .execute();

  await updateRows(context, 'projects', projects, { archivedAt: context.now });
  await archiveIdleClients(context, idsOf(projects));
}

async function restoreUndoneProjects(context: ImportContext, ids: string[]) {
  const projects = await unusedProjects(context, ids).where('archivedAt', 'is not', null).execute();
  if (projects.length === 0) return;

  await updateRows(context, 'projects', projects, { archivedAt: null });
  await restoreClientsOf(context, idsOf(projects));
}
