import { ownedWorkspaces } from '@focus/client';
import { BILLED_TIME_IS_LOCKED, dayOf, formatDuration, type Session } from '@focus/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { useFormat } from '../../data/use-format';
import { useTimeZone } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { timeSpanOf } from './entry-rows';

const ASK_AN_OWNER = 'This time is on an invoice. To change it, ask an owner to void the invoice.';

export function BilledEntry({ entry }: { entry: Session }) {
  const format = useFormat();
  const day = dayOf(entry.start, useTimeZone());
  const isOwner = useQuery(ownedWorkspaces())?.some(({ id }) => id === entry.workspaceId);
  const openInvoice = () => router.dismissTo(`/invoices/${entry.invoiceId}`);

  return (
    <Screen
      title="Billed time"
      footer={isOwner && <Button label="Open invoice" variant="soft" onPress={openInvoice} />}
    >
      <Banner
        tone="info"
        icon={Lock}
        message={isOwner === false ? ASK_AN_OWNER : BILLED_TIME_IS_LOCKED}
      />
      <RowGroup>
        <Row title={entry.task} subtitle={entry.note || undefined} />
        <Row title="Date" trailing={format.day(day, 'withYear')} />
        <Row title="Time" trailing={timeSpanOf(entry, format)} />
        <Row title="Duration" trailing={formatDuration(entry.durationSec)} />
      </RowGroup>
    </Screen>
  );
}
