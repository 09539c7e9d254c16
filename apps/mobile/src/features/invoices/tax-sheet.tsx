import { editDraft } from '@focus/client';
import { invoiceTaxForm, USUAL_TAX_REASONS, type Draft, type InvoiceTax } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { SelectField } from '../../ui/select-field';
import { FormTextField } from '../../ui/text-field';
import { TAX_KINDS } from '../billing/tax-kinds';

export function TaxSheet({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const { taxKind, taxPct, taxReason } = draft;
  const { decimalMark } = useAdapters().locale;
  const format = useFormat();

  const [schema] = useState(() => invoiceTaxForm(decimalMark));
  const { control, formState, handleSubmit, resetField, setValue } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { taxKind, taxPct: format.decimal(taxPct), taxReason },
  });
  const { field: kind } = useController({ control, name: 'taxKind' });

  const save = useBusyAction(async (device, tax: InvoiceTax) => {
    await editDraft(device, draft.id, tax);
    onClose();
  });

  // One kind's reason would be untrue of another, and a hidden field must hold no error.
  function changeKind(next: InvoiceTax['taxKind']) {
    kind.onChange(next);
    resetField('taxPct');
    setValue('taxReason', next === taxKind ? taxReason : '');
  }

  return (
    <FormSheet
      title="Tax"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save tax" onPress={handleSubmit(save.run)} />}
    >
      <SelectField
        label="Kind of tax"
        choices={TAX_KINDS}
        value={kind.value}
        onChange={changeKind}
      />
      {kind.value === 'standard' && (
        <FormTextField
          control={control}
          name="taxPct"
          label="Tax %"
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      {kind.value !== 'standard' && (
        <FormTextField
          control={control}
          name="taxReason"
          label="Reason to print"
          placeholder={USUAL_TAX_REASONS[kind.value]}
          hint="Leave it blank for the usual sentence, or name the law that applies."
          multiline
        />
      )}
    </FormSheet>
  );
}
