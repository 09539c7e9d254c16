import { createProject } from '@focus/client';
import { Project } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { FormTextField } from '../../ui/text-field';
import { ClientField } from './client-field';
import { useChosenWorkspace, WorkspaceField } from './workspace-field';

const NewProject = Project.pick('name');

export function NewProjectSheet({
  workspaceId,
  onCreated,
  onClose,
}: {
  /** Without it, someone who owns several picks one. */
  workspaceId?: string;
  onCreated?: (projectId: string) => unknown;
  onClose: () => void;
}) {
  const form = useForm({
    resolver: standardSchemaResolver(NewProject),
    defaultValues: { name: '' },
  });
  const [clientId, setClientId] = useState<string | null>(null);
  const [pickedId, setPickedId] = useState(workspaceId);
  const workspace = useChosenWorkspace(pickedId);

  function pickWorkspace(id: string) {
    setPickedId(id);
    if (id !== workspace?.id) setClientId(null);
  }

  const create = useBusyAction(async (device, { name }: typeof NewProject.infer) => {
    const projectId = await createProject(device, { name, clientId, workspaceId: workspace?.id });
    onClose();
    onCreated?.(projectId);
  });

  return (
    <FormSheet
      title="New project"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save project" onPress={form.handleSubmit(create.run)} />}
    >
      <FormTextField control={form.control} name="name" label="Project name" autoFocus />
      {workspaceId === undefined && <WorkspaceField value={pickedId} onChange={pickWorkspace} />}
      {workspace && (
        <ClientField workspaceId={workspace.id} value={clientId} onChange={setClientId} />
      )}
    </FormSheet>
  );
}
