import { clientList, ownedWorkspaces } from '@focus/client';
import type { Client } from '@focus/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';

import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LinkRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ArchivableList } from './archivable-list';

export function ClientsScreen() {
  const format = useFormat();
  const clients = useQuery(clientList());
  const workspaces = useQuery(ownedWorkspaces()) ?? [];

  function subtitleOf(client: Client): string {
    const email = client.billingEmail ?? 'No billing email';
    const business = workspaces.find(({ id }) => id === client.workspaceId);
    return business && workspaces.length > 1 ? `${business.label} · ${email}` : email;
  }

  return (
    <Screen
      title="Clients and rates"
      scroll={clients?.length === 0}
      footer={
        clients && (
          <Button
            label="Add client"
            icon={Plus}
            variant={clients?.length === 0 ? 'primary' : 'soft'}
            onPress={() => router.push('/client/new')}
          />
        )
      }
    >
      {clients?.length === 0 && (
        <EmptyState
          icon={Users}
          title="Who do you bill?"
          message="Add a client with an hourly rate. The time on their projects is then ready to invoice."
        />
      )}
      {clients && clients.length > 0 && (
        <ArchivableList
          items={clients}
          renderRow={(client) => (
            <LinkRow
              title={client.name}
              subtitle={subtitleOf(client)}
              trailing={format.perHour(client.defaultRate, client.currency)}
              onPress={() => router.push(`/client/${client.id}`)}
            />
          )}
        />
      )}
    </Screen>
  );
}
