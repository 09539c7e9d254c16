import { invite } from '@focus/client';
import { InvitationRequest } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useController, useForm } from 'react-hook-form';

import { useIsOffline } from '../../data/app-context';
import { explainFailure, useBusyAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { Field } from '../../ui/field';
import { Segmented } from '../../ui/segmented';
import { EMAIL_INPUT, FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toasts';
import { BOARD_ROLES, ROLE_DESCRIPTIONS } from './roles';

/** Invites to a board, or with the role of owner to a workspace. */
export function InviteSheet({
  teamId,
  defaultRole,
  onClose,
}: {
  teamId: string;
  defaultRole: InvitationRequest['role'];
  onClose: () => void;
}) {
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(InvitationRequest),
    defaultValues: { teamId, role: defaultRole, email: '' },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;

  const send = useBusyAction(async (device, request: InvitationRequest) => {
    try {
      await invite(device, request);
      onClose();
      showToast(`Invited ${request.email}`);
    } catch (error) {
      setError('email', { message: explainFailure(device, error) });
    }
  });
  const submit = handleSubmit(send.run);

  return (
    <FormSheet
      title={role === 'owner' ? 'Add an owner' : 'Invite to the board'}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Send invite" busy={send.isBusy} onPress={submit} />}
    >
      {isOffline && (
        <Banner icon={CloudOff} message="You are offline. Inviting needs a connection." />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Their email"
        hint="They get an email. The invite waits until they sign in with this address."
        {...EMAIL_INPUT}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      {role === 'owner' ? (
        <Banner message={ROLE_DESCRIPTIONS.owner} />
      ) : (
        <Field label="Role" hint={ROLE_DESCRIPTIONS[role]}>
          <Segmented label="Role" options={BOARD_ROLES} value={role} onChange={setRole} />
        </Field>
      )}
    </FormSheet>
  );
}
