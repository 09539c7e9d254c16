import { clientList } from '@focus/client';
import { useController } from 'react-hook-form';

import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { FormSection } from '../../ui/form-section';
import { FormTextField } from '../../ui/text-field';
import { ClientField } from './client-field';
import type { ProjectForm } from './use-project-form';

/** The three levels of rate, from the client's to a person's. Each overrides the one before. */
export function ProjectRateFields({
  control,
  workspaceId,
  people,
}: {
  control: ProjectForm['control'];
  workspaceId: string;
  people: { userId: string; displayName: string; hourlyRate: string | null }[];
}) {
  const format = useFormat();
  const clientId = useController({ control, name: 'clientId' }).field;
  const client = useQuery(clientList())?.find(({ id }) => id === clientId.value);
  const hasPersonRates = people.length > 1 || people.some(({ hourlyRate }) => hourlyRate !== null);

  return (
    <>
      <ClientField workspaceId={workspaceId} value={clientId.value} onChange={clientId.onChange} />
      <FormTextField
        control={control}
        name="hourlyRate"
        label="Project rate"
        inputMode="decimal"
        placeholder="Client’s rate"
        hint={
          client
            ? `${client.currency} an hour. Left blank, the client’s ${format.perHour(client.defaultRate, client.currency)} applies.`
            : 'Its time can be invoiced once it has a client, in that client’s currency.'
        }
      />
      {hasPersonRates && (
        <FormSection title="Rates by person">
          {people.map(({ userId, displayName }) => (
            <FormTextField
              key={userId}
              control={control}
              name={`personRates.${userId}`}
              label={displayName}
              aria-label={`${displayName}’s hourly rate`}
              inputMode="decimal"
              placeholder="Project’s rate"
            />
          ))}
        </FormSection>
      )}
    </>
  );
}
