import { businessProfile, editBusinessProfile } from '@focus/client';
import { BusinessNameForm, fieldsChangedFrom, type Workspace } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { FormTextField } from '../../ui/text-field';
import { CountryField, knownCountry } from './country-field';
import { LogoField } from './logo-field';
import { PROFILE_INPUTS } from './profile-inputs';

interface Callbacks {
  onSaved: () => unknown;
  onClose: () => void;
}

/** What the first invoice asks. Only the name is required. It closes before `onSaved` runs. */
export function BusinessNameSheet({
  workspaceId,
  ...callbacks
}: Callbacks & { workspaceId: string }) {
  const workspace = useQuery(businessProfile(workspaceId));
  return workspace && <Sheet workspace={workspace} {...callbacks} />;
}

function Sheet({ workspace, onSaved, onClose }: Callbacks & { workspace: Workspace }) {
  const { locale } = useAdapters();
  const [opened] = useState(workspace);
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(BusinessNameForm),
    defaultValues: { ...opened, country: opened.country ?? knownCountry(locale.country) },
  });
  const country = useController({ control, name: 'country' }).field;

  const save = useBusyAction(async (device, details: typeof BusinessNameForm.infer) => {
    await editBusinessProfile(device, workspace.id, fieldsChangedFrom(opened, details));
    onClose();
    onSaved();
  });

  return (
    <FormSheet
      title="Who is this invoice from?"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save and continue" onPress={handleSubmit(save.run)} />}
    >
      <FormTextField
        control={control}
        {...PROFILE_INPUTS.businessName}
        hint="Only the name is needed. The rest can wait, under More, Business profile."
        autoFocus
      />
      <FormTextField control={control} {...PROFILE_INPUTS.address} />
      <CountryField value={country.value} onChange={country.onChange} />
      <FormTextField control={control} {...PROFILE_INPUTS.taxId} />
      <FormTextField control={control} {...PROFILE_INPUTS.paymentInstructions} />
      <LogoField workspace={workspace} />
    </FormSheet>
  );
}
