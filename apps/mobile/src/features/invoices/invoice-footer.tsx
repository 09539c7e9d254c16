import { createDraftFrom, voidInvoice, type InvoiceView } from '@focus/client';
import { isAwaitingPayment } from '@focus/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';

import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { HStack } from '../../ui/layout';
import { PaymentSheet } from './payment-sheet';

export function InvoiceFooter({ invoice }: { invoice: InvoiceView }) {
  const [open, setOpen] = useState<'payment' | 'void'>();
  const close = () => setOpen(undefined);

  const makeVoid = useBusyAction(async (device) => {
    await voidInvoice(device, invoice.id);
    close();
  });
  const redraft = useBusyAction(async (device) =>
    router.push(`/draft/${await createDraftFrom(device, invoice)}`),
  );

  if (invoice.status === 'void') {
    return <Button label="New draft from this" icon={FilePlus} onPress={redraft.run} />;
  }

  return (
    <>
      <HStack gap="sm" wrap>
        {invoice.payments.length === 0 && (
          <Button label="Void" icon={Ban} variant="danger" grow onPress={() => setOpen('void')} />
        )}
        {isAwaitingPayment(invoice.status) && (
          <Button label="Record payment" icon={Banknote} grow onPress={() => setOpen('payment')} />
        )}
      </HStack>

      {open === 'payment' && <PaymentSheet invoice={invoice} onClose={close} />}
      {open === 'void' && (
        <ConfirmSheet
          title={`Void ${invoice.number}?`}
          message="It keeps its number, and its time can be billed again. The client is not told. This cannot be undone."
          confirmLabel="Void invoice"
          destructive
          busy={makeVoid.isBusy}
          onConfirm={makeVoid.run}
          onClose={close}
        />
      )}
    </>
  );
}
