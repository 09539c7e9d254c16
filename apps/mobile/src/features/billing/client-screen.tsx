import { clientById, createClient, editClient, setClientArchived } from '@focus/client';
import { fieldsChangedFrom, readTypedRate, type Client, type ClientDetails } from '@focus/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { ArchiveButton } from './archive-button';
import { ClientBasicsFields } from './client-basics-fields';
import { ClientInvoiceFields } from './client-invoice-fields';
import { ClientProjects } from './client-projects';
import { OwnersOnly } from './owners-only';
import { RepriceNote } from './reprice-note';
import { useClientForm, type ClientForm } from './use-client-form';
import { WorkspaceField } from './workspace-field';

export function ClientScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const client = useQuery(clientById(clientId));

  if (clientId === 'new') return <ClientEditor />;
  if (client) return <ClientEditor client={client} />;
  return <Screen title="Client">{client === null && <OwnersOnly />}</Screen>;
}

function ClientEditor({ client }: { client?: Client }) {
  const [opened] = useState(client);
  const [workspaceId, setWorkspaceId] = useState<string>();
  const { control, formState, handleSubmit } = useClientForm(opened);
  const guard = useDiscardGuard(formState.isDirty);

  const save = useBusyAction(async (device, details: ClientDetails) => {
    if (opened) await editClient(device, opened.id, fieldsChangedFrom(opened, details));
    else await createClient(device, { ...details, workspaceId });
    guard.release();
    goBack();
  });

  return (
    <Screen
      title={client ? 'Client' : 'New client'}
      footer={
        <>
          {client && formState.isDirty && (
            <ClientRepriceNote clientId={client.id} control={control} />
          )}
          <Button label="Save client" onPress={handleSubmit(save.run)} />
        </>
      }
    >
      {!client && <WorkspaceField value={workspaceId} onChange={setWorkspaceId} />}
      <ClientBasicsFields control={control} autoFocus={!client} />
      {client && <ClientProjects client={client} />}
      <ClientInvoiceFields control={control} />
      {client && <ArchiveButton noun="client" item={client} action={setClientArchived} />}
      {guard.question}
    </Screen>
  );
}

function ClientRepriceNote({
  clientId,
  control,
}: {
  clientId: string;
  control: ClientForm['control'];
}) {
  const { decimalMark } = useAdapters().locale;
  const [currency, typedRate] = useWatch({ control, name: ['currency', 'defaultRate'] });

  const defaultRate = readTypedRate(typedRate, decimalMark);
  if (defaultRate === null) return null;
  return <RepriceNote of={{ clientId }} changeTo={() => ({ client: { currency, defaultRate } })} />;
}
