import type { TaxKind } from '@focus/domain';
import { useController } from 'react-hook-form';

import { Field } from '../../ui/field';
import { FormSection } from '../../ui/form-section';
import { Segmented } from '../../ui/segmented';
import { SelectField } from '../../ui/select-field';
import { FormTextField } from '../../ui/text-field';
import { CountryField } from './country-field';
import { PROFILE_INPUTS } from './profile-inputs';
import { TAX_KINDS } from './tax-kinds';
import type { ClientForm } from './use-client-form';

const INCREMENTS = [
  { value: 0, label: 'Exact' },
  { value: 6, label: '6 min' },
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
];

/** What a client's invoices start from, and what they print of the client. */
export function ClientInvoiceFields({ control }: { control: ClientForm['control'] }) {
  const increment = useController({ control, name: 'incrementMin' }).field;
  const taxKind = useController({ control, name: 'taxKind' }).field;
  const taxPct = useController({ control, name: 'taxPct' }).field;
  const country = useController({ control, name: 'country' }).field;

  function chooseTaxKind(kind: TaxKind) {
    taxKind.onChange(kind);
    if (kind !== 'standard') taxPct.onChange('0');
  }

  return (
    <>
      <FormSection title="Invoice defaults">
        <Field
          label="Billing increment"
          hint="Each entry is billed rounded up to this. The timesheet keeps the exact time."
        >
          <Segmented
            label="Billing increment"
            options={INCREMENTS}
            value={increment.value}
            onChange={increment.onChange}
          />
        </Field>
        <SelectField
          label="Tax"
          choices={TAX_KINDS}
          value={taxKind.value}
          onChange={chooseTaxKind}
        />
        {taxKind.value === 'standard' && (
          <FormTextField
            control={control}
            name="taxPct"
            label="Tax %"
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
        <FormTextField
          control={control}
          name="paymentTermsDays"
          label="Days to pay"
          hint="An invoice is due this many days after it is issued."
          inputMode="numeric"
          selectTextOnFocus
        />
      </FormSection>

      <FormSection title="Printed on invoices">
        <FormTextField control={control} {...PROFILE_INPUTS.address} />
        <CountryField value={country.value} onChange={country.onChange} />
        <FormTextField control={control} {...PROFILE_INPUTS.taxId} />
      </FormSection>
    </>
  );
}
