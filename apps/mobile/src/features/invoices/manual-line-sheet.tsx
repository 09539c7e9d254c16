import { removeManualLine, saveManualLine } from '@focus/client';
import {
  manualLineForm,
  manualLineFrom,
  valuesOfManualLine,
  type Draft,
  type ManualLine,
  type ManualLineValues,
} from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useAction, useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { HStack } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { FormTextField } from '../../ui/text-field';
import { showUndoToast } from '../../ui/toasts';

const KINDS = [
  { value: 'item', label: 'Item' },
  { value: 'discount', label: 'Discount' },
  { value: 'percentDiscount', label: '% discount' },
] as const;

const BLANK = { description: '', quantity: '1', value: '' };

/** Edits the draft's line with this id, or without one adds a line. */
export function ManualLineSheet({
  draft,
  lineId,
  currency,
  onClose,
}: {
  draft: Draft;
  lineId: string | undefined;
  currency: string;
  onClose: () => void;
}) {
  const { decimalMark } = useAdapters().locale;
  const format = useFormat();
  const line = draft.manualLines.find(({ id }) => id === lineId);
  const [kind, setKind] = useState(line?.kind ?? 'item');

  const { description, quantity, value } = line ? valuesOfManualLine(line) : BLANK;
  const schema = useMemo(() => manualLineForm(decimalMark, kind), [decimalMark, kind]);
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      description,
      quantity: format.decimal(quantity),
      value: format.decimal(value),
    },
  });

  const save = useBusyAction(async (device, values: ManualLineValues) => {
    const id = lineId ?? device.newId();
    await saveManualLine(device, draft.id, manualLineFrom({ id, kind }, values));
    onClose();
  });

  const restore = useAction(saveManualLine);
  const remove = useAction(async (device, removed: ManualLine) => {
    await removeManualLine(device, draft.id, removed.id);
    onClose();
    showUndoToast('Line removed', () => restore(draft.id, removed));
  });

  const valueLabels = {
    item: `Price (${currency})`,
    discount: `Amount off (${currency})`,
    percentDiscount: 'Percent off',
  };

  return (
    <FormSheet
      title={lineId ? 'Edit line' : 'New line'}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <HStack gap="sm">
          {line && <Button label="Remove" variant="danger" grow onPress={() => remove(line)} />}
          <Button label="Save line" grow onPress={handleSubmit(save.run)} />
        </HStack>
      }
    >
      <Segmented label="Kind of line" options={KINDS} value={kind} onChange={setKind} />
      <FormTextField control={control} name="description" label="Description" autoFocus={!lineId} />
      {kind === 'item' && (
        <FormTextField control={control} name="quantity" label="Quantity" inputMode="decimal" />
      )}
      <FormTextField control={control} name="value" label={valueLabels[kind]} inputMode="decimal" />
    </FormSheet>
  );
}
