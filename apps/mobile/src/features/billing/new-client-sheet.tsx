import { createClient } from '@focus/client';
import type { ClientDetails } from '@focus/domain';

import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { ClientBasicsFields } from './client-basics-fields';
import { useClientForm } from './use-client-form';

/** The short way to add a client, in the middle of something else. */
export function NewClientSheet({
  workspaceId,
  onCreated,
  onClose,
}: {
  workspaceId: string;
  onCreated: (clientId: string) => unknown;
  onClose: () => void;
}) {
  const form = useClientForm();

  const create = useBusyAction(async (device, details: ClientDetails) => {
    const clientId = await createClient(device, { ...details, workspaceId });
    onClose();
    onCreated(clientId);
  });

  return (
    <FormSheet
      title="New client"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save client" onPress={form.handleSubmit(create.run)} />}
    >
      <ClientBasicsFields control={form.control} autoFocus />
    </FormSheet>
  );
}
