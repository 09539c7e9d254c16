import { projectList, setProjectClient } from '@focus/client';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { ClientField } from './client-field';

/** Saves as soon as a client is picked. Only owners know a project's client, so only they see it. */
export function ProjectClientField({
  projectId,
  disabled,
}: {
  projectId: string;
  disabled?: boolean;
}) {
  const project = useQuery(projectList())?.find(({ id }) => id === projectId);
  const setClient = useAction(setProjectClient);
  if (!project?.isOwned) return null;

  return (
    <ClientField
      workspaceId={project.workspaceId}
      value={project.clientId}
      onChange={(clientId) => setClient(projectId, clientId)}
      disabled={disabled}
    />
  );
}
