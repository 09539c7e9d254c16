import { clientList, createDraft } from '@focus/client';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';

export function NewInvoiceSheet({ onClose }: { onClose: () => void }) {
  const clients = useQuery(clientList())?.filter((client) => !client.archivedAt);
  const create = useAction(async (device, clientId: string) =>
    router.push(`/draft/${await createDraft(device, clientId)}`),
  );
  if (!clients) return null;

  function addClient() {
    onClose();
    router.push('/client/new');
  }

  return (
    <ChoiceSheet
      title="Who is the invoice for?"
      choices={clients.map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage="Add your first client, and then write their invoice."
      onChoose={create}
      onClose={onClose}
      footer={<Button label="New client" icon={Plus} variant="soft" onPress={addClient} />}
    />
  );
}
