import { invoiceById, invoiceFile, type InvoiceView } from '@focus/client';
import { isAwaitingPayment } from '@focus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';

import { useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { useShareFile } from '../../data/use-share-file';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { InvoiceFooter } from './invoice-footer';
import { InvoiceProgress } from './invoice-progress';
import { InvoiceSummary } from './invoice-summary';
import { OverdueBanner } from './overdue-banner';
import { PaymentList } from './payment-list';

export function InvoiceScreen() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const invoice = useQuery(invoiceById(invoiceId, useToday()), { keepPrevious: true });
  if (invoice) return <InvoiceDetail invoice={invoice} />;

  return (
    <Screen title="Invoice">
      {invoice === null && (
        <EmptyState
          title="No such invoice"
          message="Only the owners of a business see its invoices."
          action={{ label: 'Go to Invoices', onPress: () => router.dismissTo('/invoices') }}
        />
      )}
    </Screen>
  );
}

function InvoiceDetail({ invoice }: { invoice: InvoiceView }) {
  const share = useShareFile(invoiceFile);

  return (
    <Screen
      title={invoice.number}
      headerActions={
        <IconButton label="Share PDF" icon={Share} onPress={() => share.run(invoice.id)} />
      }
      footer={<InvoiceFooter invoice={invoice} />}
    >
      {invoice.status === 'overdue' && <OverdueBanner invoice={invoice} />}
      {isAwaitingPayment(invoice.status) && invoice.deliveries.at(-1)?.state === 'failed' && (
        <Banner tone="danger" message="The last email did not go out. You can resend it below." />
      )}
      <InvoiceSummary invoice={invoice} />
      <InvoiceProgress invoice={invoice} />
      {invoice.payments.length > 0 && <PaymentList invoice={invoice} />}
    </Screen>
  );
}
