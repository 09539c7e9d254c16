import { editBusinessProfile, lastIssuedNumbers } from '@focus/client';
import {
  fieldsChangedFrom,
  numberingForm,
  type InvoiceNumbering,
  type Workspace,
} from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { FormTextField } from '../../ui/text-field';

/** Saves only on request, since a half-typed number must never reach an invoice. */
export function NumberingSheet({
  workspace,
  onClose,
}: {
  workspace: Workspace;
  onClose: () => void;
}) {
  const [opened] = useState(workspace);
  const lastIssued = useQuery(lastIssuedNumbers(workspace.id)) ?? [];
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(numberingForm(lastIssued)),
    defaultValues: {
      invoicePrefix: opened.invoicePrefix,
      nextInvoiceNumber: String(opened.nextInvoiceNumber),
    },
  });

  const save = useBusyAction(async (device, numbering: InvoiceNumbering) => {
    const changed = fieldsChangedFrom(opened, numbering);
    await editBusinessProfile(device, workspace.id, { ...changed, isNumberConfirmed: true });
    onClose();
  });

  return (
    <FormSheet
      title="Invoice numbers"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={workspace.isNumberConfirmed ? 'Save' : 'Confirm number'}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      {!workspace.isNumberConfirmed && (
        <Banner message="Invoices issued after the backup are missing here. Find the last one that you sent, and enter the number after it." />
      )}
      <FormTextField
        control={control}
        name="invoicePrefix"
        label="Prefix"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="nextInvoiceNumber"
        label="Next number"
        hint="It goes up by one with each invoice that you issue."
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
