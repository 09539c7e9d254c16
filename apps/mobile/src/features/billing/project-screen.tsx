import {
  clientList,
  editProject,
  ownedProject,
  setProjectArchived,
  type ResultOf,
} from '@focus/client';
import { fieldsChangedFrom, readTypedRate, type ProjectDetails } from '@focus/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { goBack } from '../../ui/go-back';
import { Panel } from '../../ui/panel';
import { SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { FormTextField } from '../../ui/text-field';
import { ArchiveButton } from './archive-button';
import { ColorField } from './color-field';
import { OwnersOnly } from './owners-only';
import { ProjectRateFields } from './project-rate-fields';
import { RepriceNote } from './reprice-note';
import { useProjectForm, type ProjectForm } from './use-project-form';

export function ProjectScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useQuery(ownedProject(projectId));

  if (project) return <ProjectEditor project={project} />;
  return <Screen title="Project">{project === null && <OwnersOnly />}</Screen>;
}

function ProjectEditor({ project }: { project: NonNullable<ResultOf<typeof ownedProject>> }) {
  const [opened] = useState(project);
  const { control, formState, handleSubmit } = useProjectForm(opened);
  const color = useController({ control, name: 'color' }).field;
  const isBillable = useController({ control, name: 'isBillable' }).field;
  const guard = useDiscardGuard(formState.isDirty);

  const save = useBusyAction(async (device, details: ProjectDetails) => {
    await editProject(device, project.id, {
      ...fieldsChangedFrom(opened, details),
      personRates: fieldsChangedFrom(opened.personRates, details.personRates),
    });
    guard.release();
    goBack();
  });

  return (
    <Screen
      title="Project"
      footer={
        <>
          {formState.isDirty && <ProjectRepriceNote projectId={project.id} control={control} />}
          <Button label="Save project" onPress={handleSubmit(save.run)} />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Project name" />
      <ColorField value={color.value} onChange={color.onChange} />
      <Panel>
        <SwitchRow
          title="Billable"
          subtitle="The default for new time. Recorded time keeps its own."
          value={isBillable.value}
          onChange={isBillable.onChange}
        />
      </Panel>
      <ProjectRateFields
        control={control}
        workspaceId={project.workspaceId}
        people={opened.people}
      />
      <ArchiveButton noun="project" item={project} action={setProjectArchived} />
      {guard.question}
    </Screen>
  );
}

function ProjectRepriceNote({
  projectId,
  control,
}: {
  projectId: string;
  control: ProjectForm['control'];
}) {
  const { decimalMark } = useAdapters().locale;
  const [clientId, hourlyRate, personRates] = useWatch({
    control,
    name: ['clientId', 'hourlyRate', 'personRates'],
  });
  const clients = useQuery(clientList());
  if (!clients) return null;

  return (
    <RepriceNote
      of={{ projectId }}
      changeTo={({ userId }) => ({
        client: clients.find(({ id }) => id === clientId) ?? null,
        projectRate: readTypedRate(hourlyRate, decimalMark),
        personRate: readTypedRate(personRates[userId] ?? '', decimalMark),
      })}
    />
  );
}
