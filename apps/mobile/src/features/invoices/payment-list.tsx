import { recordPayment, removePayment, type InvoiceView } from '@focus/client';
import type { Payment } from '@focus/domain';
import Trash from 'lucide-react-native/icons/trash';

import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { IconButton } from '../../ui/button';
import { RowGroup, Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { showUndoToast } from '../../ui/toasts';

export function PaymentList({ invoice }: { invoice: InvoiceView }) {
  const format = useFormat();
  const money = (amount: string) => format.money(amount, invoice.currency);

  const restore = useAction(recordPayment);
  const remove = useAction(async (device, payment: Payment) => {
    await removePayment(device, payment.id);
    showUndoToast('Payment removed', () => restore(payment));
  });

  return (
    <Section title="Payments" trailing={`${money(invoice.paid)} of ${money(invoice.total)}`}>
      <RowGroup>
        {invoice.payments.map((payment) => (
          <Row
            key={payment.id}
            title={money(payment.amount)}
            subtitle={[format.day(payment.paidOn, 'withYear'), payment.note]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <IconButton
                label={`Remove the payment of ${money(payment.amount)}`}
                icon={Trash}
                color="textMuted"
                onPress={() => remove(payment)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
