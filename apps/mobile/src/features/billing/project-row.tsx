import type { projectList, ResultOf } from '@focus/client';
import { hourlyRateOf } from '@focus/domain';
import { router } from 'expo-router';

import { useFormat, type Format } from '../../data/use-format';
import { LinkRow } from '../../ui/row';
import { ProjectLine } from '../../ui/tag';

type ListedProject = ResultOf<typeof projectList>[number];

export function ProjectRow({ project }: { project: ListedProject }) {
  const format = useFormat();

  return (
    <LinkRow
      title={project.name}
      subtitle={
        <ProjectLine color={project.color}>{project.clientName ?? 'No client'}</ProjectLine>
      }
      trailing={priceOf(project, format)}
      onPress={() => router.push(`/project/${project.id}`)}
    />
  );
}

function priceOf({ isBillable, hourlyRate, clientRate, currency }: ListedProject, format: Format) {
  if (!isBillable) return 'Not billable';
  if (clientRate === null || currency === null) return undefined;

  const rate = hourlyRateOf({ personRate: null, projectRate: hourlyRate, clientRate });
  return format.perHour(rate, currency);
}
