import { boundsOf, periodOf, priceDraft, type Draft } from '@focus/domain';

import type { Db } from '../db/connect.ts';
import { invalid } from '../http/refusal.ts';
import { findRow } from '../sync/rows.ts';

export type FullDraft = Awaited<ReturnType<typeof readFullDraft>>;

/** A draft with all that it bills and prints, as the database has it now. */
export async function readFullDraft(db: Db, draft: Draft) {
  const workspace = await findRow(db, 'workspaces', draft.workspaceId);
  const client = await findRow(db, 'clients', draft.clientId);
  if (!workspace || !client) throw invalid("This draft's client no longer exists.");

  const { start, end } = boundsOf(periodOf(draft), workspace.timeZone);
  const work = await db
    .selectFrom('sessions')
    .innerJoin('projects', 'projects.id', 'sessions.projectId')
    .innerJoin('project_terms', 'project_terms.id', 'sessions.projectId')
    .leftJoin('person_rates', (join) =>
      join
        .onRef('person_rates.projectId', '=', 'sessions.projectId')
        .onRef('person_rates.userId', '=', 'sessions.userId'),
    )
    .leftJoin('people', (join) =>
      join
        .onRef('people.workspaceId', '=', 'sessions.workspaceId')
        .onRef('people.userId', '=', 'sessions.userId'),
    )
    .selectAll('sessions')
    .select([
      'projects.name as projectName',
      'people.displayName as personName',
      'project_terms.hourlyRate as projectRate',
      'person_rates.hourlyRate as personRate',
    ])
    .where('project_terms.clientId', '=', client.id)
    .where('sessions.isBillable', '=', true)
    .where('invoiceId', 'is', null)
    .where('isBilledElsewhere', '=', false)
    .where('start', '>=', start)
    .where('start', '<', end)
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();

  return { draft, workspace, client, priced: priceDraft(draft, client, work) };
}
