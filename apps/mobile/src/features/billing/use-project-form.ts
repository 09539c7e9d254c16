import {
  projectForm,
  type Decimal,
  type ProjectDetails,
  type ProjectFormValues,
} from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useFormat } from '../../data/use-format';

export type ProjectForm = ReturnType<typeof useProjectForm>;

export function useProjectForm(project: ProjectDetails) {
  const { locale } = useAdapters();
  const format = useFormat();
  const [schema] = useState(() => projectForm(locale.decimalMark));

  const { name, color, isBillable, clientId } = project;
  const typed = (rate: Decimal | null) => format.decimal(rate ?? '');

  return useForm<ProjectFormValues, unknown, ProjectDetails>({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      name,
      color,
      isBillable,
      clientId,
      hourlyRate: typed(project.hourlyRate),
      personRates: Object.fromEntries(
        Object.entries(project.personRates).map(([userId, rate]) => [userId, typed(rate)]),
      ),
    },
  });
}
