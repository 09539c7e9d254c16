import { useController } from 'react-hook-form';

import { EMAIL_INPUT, FormTextField } from '../../ui/text-field';
import { CurrencyField } from './currency-field';
import type { ClientForm } from './use-client-form';

/** All that it takes to bill a client. */
export function ClientBasicsFields({
  control,
  autoFocus,
}: {
  control: ClientForm['control'];
  autoFocus: boolean;
}) {
  const currency = useController({ control, name: 'currency' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Client name"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormTextField
        control={control}
        name="billingEmail"
        label="Billing email"
        hint="Invoices go to this address. It can wait until you send one."
        {...EMAIL_INPUT}
      />
      <CurrencyField value={currency.value} onChange={currency.onChange} />
      <FormTextField
        control={control}
        name="defaultRate"
        label="Hourly rate"
        hint="A project, or a person on it, can have another."
        inputMode="decimal"
      />
    </>
  );
}
