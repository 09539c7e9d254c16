import type { Device } from '@focus/client';
import { entryFieldsOf, type EntryFields, type Session } from '@focus/domain';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useFormState } from 'react-hook-form';

import { useBusyAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { goBack } from '../../ui/go-back';
import { HStack } from '../../ui/layout';
import { RowGroup } from '../../ui/panel';
import { SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { FormTextField } from '../../ui/text-field';
import { EntryTaskFields } from './entry-task-fields';
import { EntryTimeFields } from './entry-time-fields';
import { useEntryForm } from './use-entry-form';

export function EntryEditor({
  title,
  entry,
  save,
  remove,
}: {
  title: string;
  /** A stored session, or the fields that a new one starts from. */
  entry: EntryFields & Pick<Session, 'userId'> & Partial<Session>;
  save: (device: Device, fields: EntryFields, userId: string) => Promise<unknown>;
  remove?: (device: Device) => Promise<unknown>;
}) {
  const { form, clock } = useEntryForm(entry);
  const { dirtyFields } = useFormState({ control: form.control });
  const guard = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  const finish = useBusyAction(async (device, action: (device: Device) => Promise<unknown>) => {
    await action(device);
    guard.release();
    goBack();
  });
  const submit = form.handleSubmit((typed) =>
    finish.run((device) => save(device, entryFieldsOf(typed, clock), typed.userId)),
  );

  return (
    <Screen
      title={title}
      footer={
        <HStack gap="sm">
          {remove && (
            <Button
              label="Delete"
              variant="danger"
              icon={Trash}
              onPress={() => finish.run(remove)}
            />
          )}
          <Button label="Save" grow onPress={submit} />
        </HStack>
      }
    >
      {entry.isBilledElsewhere && (
        <Banner
          tone="info"
          icon={Info}
          message="This time was billed in another tool, so it stays off your invoices."
        />
      )}
      <EntryTaskFields form={form} workspaceId={entry.workspaceId} />
      <EntryTimeFields form={form} clock={clock} />
      <FormTextField control={form.control} name="note" label="Note" multiline />
      <RowGroup>
        <Controller
          control={form.control}
          name="isBillable"
          render={({ field }) => (
            <SwitchRow title="Billable" value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      {guard.question}
    </Screen>
  );
}
