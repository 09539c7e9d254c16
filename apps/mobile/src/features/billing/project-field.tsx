import { projectList, type ResultOf } from '@focus/client';

import { useIsOwner } from '../../data/use-is-owner';
import { useQuery } from '../../data/use-query';
import type { FieldProps } from '../../ui/field';
import { SelectOrAddField } from '../../ui/select-or-add-field';
import { ProjectDot } from '../../ui/tag';
import { NewProjectSheet } from './new-project-sheet';

export const projectChoice = (project: ResultOf<typeof projectList>[number]) => ({
  value: project.id,
  label: project.name,
  detail: project.clientName ?? undefined,
  leading: <ProjectDot color={project.color} />,
});

/** Picks one of the projects on which the person can record time, or makes a new one. */
export function ProjectField({
  value,
  onChange,
  workspaceId,
  ...field
}: Partial<FieldProps> & {
  value: string | null | undefined;
  onChange: (projectId: string) => unknown;
  /** Offers only this workspace's projects. */
  workspaceId?: string;
  placeholder?: string;
  disabled?: boolean;
}) {
  const mayAdd = useIsOwner(workspaceId) || workspaceId === undefined;

  const projects = useQuery(projectList()) ?? [];
  const choices = projects
    .filter((project) => workspaceId === undefined || project.workspaceId === workspaceId)
    .filter((project) => project.id === value || (project.isOpenToMe && !project.archivedAt))
    .map(projectChoice);

  return (
    <SelectOrAddField
      label="Project"
      {...field}
      choices={choices}
      value={value ?? undefined}
      onChange={onChange}
      addLabel={mayAdd ? 'New project' : undefined}
      renderAddSheet={(close) => (
        <NewProjectSheet workspaceId={workspaceId} onCreated={onChange} onClose={close} />
      )}
    />
  );
}
