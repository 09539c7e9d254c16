import { businessProfile, editBusinessProfile } from '@focus/client';
import { formatInvoiceNumber, type Workspace } from '@focus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Banner } from '../../ui/banner';
import { Footnote } from '../../ui/footnote';
import { FormSection } from '../../ui/form-section';
import { Screen } from '../../ui/screen';
import { PickerField } from '../../ui/select-field';
import { TimeZoneField } from '../../ui/time-zone-field';
import { CountryField } from './country-field';
import { LogoField } from './logo-field';
import { NumberingSheet } from './numbering-sheet';
import { Owners } from './owners';
import { ProfileEmailField, ProfileTextField } from './profile-fields';
import { useChosenWorkspace, WorkspaceField } from './workspace-field';

export function BusinessScreen() {
  const { workspaceId } = useLocalSearchParams<{ workspaceId?: string }>();
  const chosen = useChosenWorkspace(workspaceId);
  const workspace = useQuery(businessProfile(chosen?.id ?? ''));

  return (
    <Screen title="Business profile">
      <WorkspaceField
        value={workspaceId}
        onChange={(id) => router.setParams({ workspaceId: id })}
      />
      {workspace && <Profile key={workspace.id} workspace={workspace} />}
    </Screen>
  );
}

function Profile({ workspace }: { workspace: Workspace }) {
  const edit = useAction(editBusinessProfile);

  return (
    <>
      {!workspace.isNumberConfirmed && <NumberInDoubt workspace={workspace} />}
      <Footnote>
        Your invoices print this. Changes save as you type, and leave issued invoices as they are.
      </Footnote>

      <ProfileTextField workspace={workspace} name="businessName" />
      <ProfileTextField workspace={workspace} name="tagline" />
      <LogoField workspace={workspace} />
      <ProfileEmailField workspace={workspace} />
      <ProfileTextField workspace={workspace} name="address" />
      <CountryField
        hint="It decides between A4 and Letter paper."
        value={workspace.country}
        onChange={(country) => edit(workspace.id, { country })}
      />
      <ProfileTextField workspace={workspace} name="taxId" />

      <FormSection title="Invoices">
        <PickerField
          label="Next invoice number"
          text={formatInvoiceNumber(workspace.invoicePrefix, workspace.nextInvoiceNumber)}
          renderSheet={(close) => <NumberingSheet workspace={workspace} onClose={close} />}
        />
        <ProfileTextField workspace={workspace} name="paymentInstructions" />
        <ProfileTextField workspace={workspace} name="invoiceNotes" />
        <TimeZoneField
          label="Time zone"
          hint="It decides which day an entry falls on, on an invoice."
          value={workspace.timeZone}
          onChange={(timeZone) => edit(workspace.id, { timeZone })}
        />
      </FormSection>

      <Owners workspaceId={workspace.id} />
    </>
  );
}

function NumberInDoubt({ workspace }: { workspace: Workspace }) {
  const [isChecking, setIsChecking] = useState(false);

  return (
    <>
      <Banner
        message="The server was restored from a backup. Confirm the next invoice number before you issue again."
        action={{ label: 'Check', onPress: () => setIsChecking(true) }}
      />
      {isChecking && <NumberingSheet workspace={workspace} onClose={() => setIsChecking(false)} />}
    </>
  );
}
