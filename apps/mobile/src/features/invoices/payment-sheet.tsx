import { recordPayment, type InvoiceView } from '@focus/client';
import { paymentForm } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useToday } from '../../data/use-now';
import { Button } from '../../ui/button';
import { DayField } from '../../ui/day-field';
import { FormSheet } from '../../ui/discard-guard';
import { FormTextField } from '../../ui/text-field';

export function PaymentSheet({ invoice, onClose }: { invoice: InvoiceView; onClose: () => void }) {
  const { currency, outstanding } = invoice;
  const { decimalMark } = useAdapters().locale;
  const format = useFormat();

  const [schema] = useState(() => paymentForm(decimalMark, currency));
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { amount: format.decimal(outstanding), paidOn: useToday(), note: '' },
  });
  const { field: paidOn } = useController({ control, name: 'paidOn' });

  const save = useBusyAction(async (device, payment: typeof schema.infer) => {
    await recordPayment(device, { ...payment, invoiceId: invoice.id });
    onClose();
  });

  return (
    <FormSheet
      title="Record payment"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save payment" onPress={handleSubmit(save.run)} />}
    >
      <FormTextField
        control={control}
        name="amount"
        label={`Amount (${currency})`}
        hint={`${format.money(outstanding, currency)} is outstanding. A part is fine.`}
        inputMode="decimal"
        selectTextOnFocus
      />
      <DayField label="Paid on" value={paidOn.value} onChange={paidOn.onChange} />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
