import { PROJECT_COLOR_COUNT, type Project, type ProjectTerms } from '@focus/domain';

import { create, type Edit } from '../store/edits.ts';
import type { Db } from '../store/schema.ts';

type NewProject = Pick<Project, 'id' | 'workspaceId' | 'name'> &
  Partial<Pick<ProjectTerms, 'clientId'>>;

/** The edits that make a project, in the next colour of the palette. */
export async function newProjectEdits(
  db: Db,
  { id, workspaceId, name, clientId = null }: NewProject,
): Promise<Edit[]> {
  const { count } = await db
    .selectFrom('projects')
    .select((row) => row.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const color = count % PROJECT_COLOR_COUNT;

  return [
    create('projects', { id, workspaceId, name, color, isBillable: true, archivedAt: null }),
    create('project_terms', { id, workspaceId, clientId, hourlyRate: null }),
  ];
}
