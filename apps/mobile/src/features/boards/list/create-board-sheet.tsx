import { createBoard, projectList } from '@focus/client';
import { Board } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useBusyAction } from '../../../data/use-action';
import { useQuery } from '../../../data/use-query';
import { Button } from '../../../ui/button';
import { FormSheet } from '../../../ui/discard-guard';
import { SelectField } from '../../../ui/select-field';
import { FormTextField } from '../../../ui/text-field';
import { projectChoice } from '../../billing/project-field';
import { useChosenWorkspace, WorkspaceField } from '../../billing/workspace-field';

const NewBoard = Board.pick('name');

export function CreateBoardSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({ resolver: standardSchemaResolver(NewBoard), defaultValues: { name: '' } });
  const [home, setHome] = useState<{ workspaceId?: string; projectId?: string }>({});

  const workspace = useChosenWorkspace(home.workspaceId);
  const projects = (useQuery(projectList()) ?? [])
    .filter((project) => project.workspaceId === workspace?.id && !project.archivedAt)
    .map(projectChoice);

  const create = useBusyAction(async (device, board: typeof NewBoard.infer) => {
    const boardId = await createBoard(device, { ...board, ...home });
    onClose();
    router.push(`/board/${boardId}`);
  });
  const submit = form.handleSubmit(create.run);

  return (
    <FormSheet
      title="New board"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Create" onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Board name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <WorkspaceField value={workspace?.id} onChange={(workspaceId) => setHome({ workspaceId })} />
      {projects.length > 0 && (
        <SelectField
          label="Project"
          hint="Time on this board is logged and billed under its project."
          choices={[{ value: null, label: 'New, named after the board' }, ...projects]}
          value={home.projectId ?? null}
          onChange={(projectId) => setHome({ ...home, projectId: projectId ?? undefined })}
        />
      )}
    </FormSheet>
  );
}
