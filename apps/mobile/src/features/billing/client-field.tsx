import { clientList } from '@focus/client';

import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { SelectOrAddField } from '../../ui/select-or-add-field';
import { NewClientSheet } from './new-client-sheet';

/** Picks one of a workspace's clients or none, or makes a new one. */
export function ClientField({
  workspaceId,
  value,
  onChange,
  disabled,
}: {
  workspaceId: string;
  value: string | null;
  onChange: (clientId: string | null) => unknown;
  disabled?: boolean;
}) {
  const format = useFormat();
  const clients = useQuery(clientList()) ?? [];
  const choices = clients
    .filter((client) => client.workspaceId === workspaceId)
    .filter((client) => client.id === value || !client.archivedAt)
    .map((client) => ({
      value: client.id,
      label: client.name,
      detail: format.perHour(client.defaultRate, client.currency),
    }));

  return (
    <SelectOrAddField
      label="Client"
      choices={[{ value: null, label: 'No client' }, ...choices]}
      value={value}
      onChange={onChange}
      disabled={disabled}
      addLabel="New client"
      renderAddSheet={(close) => (
        <NewClientSheet workspaceId={workspaceId} onCreated={onChange} onClose={close} />
      )}
    />
  );
}
