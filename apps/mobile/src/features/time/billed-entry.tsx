import { BILLED_TIME_IS_LOCKED, formatDuration, type Session } from '@focus/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { useFormat } from '../../data/use-format';
import { useIsOwner } from '../../data/use-is-owner';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { timeSpanOf } from './entry-rows';

const ASK_AN_OWNER = 'This time is on an invoice. To change it, ask an owner to void the invoice.';

export function BilledEntry({ entry }: { entry: Session }) {
  const format = useFormat();
  const isOwner = useIsOwner(entry.workspaceId);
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
        <Row title="Date" trailing={format.dayAt(entry.start, 'withYear')} />
        <Row title="Time" trailing={timeSpanOf(entry, format)} />
        <Row title="Duration" trailing={formatDuration(entry.durationSec)} />
      </RowGroup>
    </Screen>
  );
}
