import { ownedWorkspaces } from '@focus/client';

import { useQuery } from '../../data/use-query';
import { SelectField } from '../../ui/select-field';

/** The workspace with that id if the person owns it, and otherwise their first. */
export function useChosenWorkspace(workspaceId: string | undefined) {
  const workspaces = useQuery(ownedWorkspaces());
  return workspaces?.find(({ id }) => id === workspaceId) ?? workspaces?.[0];
}

/** Shown only to someone who owns several. With no value, it shows their first. */
export function WorkspaceField({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (workspaceId: string) => unknown;
}) {
  const workspaces = useQuery(ownedWorkspaces()) ?? [];
  const chosen = useChosenWorkspace(value);
  if (workspaces.length < 2) return null;

  return (
    <SelectField
      label="Business"
      choices={workspaces.map(({ id, label }) => ({ value: id, label }))}
      value={chosen?.id}
      onChange={onChange}
    />
  );
}
