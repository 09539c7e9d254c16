import { personRateId, type ProjectDetails } from '@focus/domain';

import type { Device } from '../device.ts';
import { create, update } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';
import { newProjectEdits } from './new-project.ts';
import { firstWorkspaceId } from './workspaces.ts';

/** In the person's first workspace unless another is given. */
export async function createProject(
  device: Device,
  project: { name: string; workspaceId?: string; clientId?: string | null },
): Promise<string> {
  const id = device.newId();

  await device.change('Add project', async (reader) => {
    const workspaceId = project.workspaceId ?? (await firstWorkspaceId(reader));
    return newProjectEdits(reader.db, { ...project, id, workspaceId, name: project.name.trim() });
  });
  return id;
}

type ProjectEdit = Partial<Omit<ProjectDetails, 'personRates'>> & {
  personRates?: Partial<ProjectDetails['personRates']>;
};

export function editProject(device: Device, projectId: string, fields: ProjectEdit) {
  const { clientId, hourlyRate, personRates = {}, ...shared } = fields;

  return device.change('Edit project', async ({ db }) => {
    const { workspaceId } = await requireRow(db, 'projects', projectId);

    return [
      update('projects', projectId, shared),
      update('project_terms', projectId, { clientId, hourlyRate }),
      // Creating a row that exists edits it.
      ...Object.entries(personRates).map(([userId, rate = null]) =>
        create('person_rates', {
          id: personRateId(projectId, userId),
          workspaceId,
          projectId,
          userId,
          hourlyRate: rate,
        }),
      ),
    ];
  });
}

export function setProjectClient(device: Device, projectId: string, clientId: string | null) {
  return editProject(device, projectId, { clientId });
}

export function setProjectArchived(device: Device, projectId: string, isArchived: boolean) {
  return device.change(isArchived ? 'Archive project' : 'Unarchive project', [
    update('projects', projectId, { archivedAt: isArchived ? device.now() : null }),
  ]);
}
