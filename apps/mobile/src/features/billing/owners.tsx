import { ownerInvitations, removeOwner, workspaceOwners } from '@focus/client';
import type { Owner } from '@focus/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useUserId } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormSection } from '../../ui/form-section';
import { RowGroup } from '../../ui/panel';
import { InviteSheet } from '../members/invite-sheet';
import { OpenInvitations } from '../members/open-invitations';
import { PersonRow } from '../members/person-row';

export function Owners({ workspaceId }: { workspaceId: string }) {
  const owners = useQuery(workspaceOwners(workspaceId));
  const invitations = useQuery(ownerInvitations(workspaceId)) ?? [];
  const [isInviting, setIsInviting] = useState(false);
  if (!owners) return null;

  return (
    <FormSection title="Owners">
      <RowGroup>
        {owners.map((owner) => (
          <PersonRow
            key={owner.id}
            person={owner}
            trailing={owners.length > 1 && <RemoveButton owner={owner} />}
          />
        ))}
      </RowGroup>
      <OpenInvitations invitations={invitations} mayManage />
      <Button
        label="Add an owner"
        icon={UserPlus}
        variant="neutral"
        small
        onPress={() => setIsInviting(true)}
      />
      {isInviting && (
        <InviteSheet
          teamId={workspaceId}
          defaultRole="owner"
          onClose={() => setIsInviting(false)}
        />
      )}
    </FormSection>
  );
}

function RemoveButton({ owner }: { owner: Owner }) {
  const isMe = owner.userId === useUserId();
  const remove = useBusyAction(removeOwner);
  const [isAsking, setIsAsking] = useState(false);

  const { verb, deed, who } = isMe
    ? { verb: 'Leave', deed: 'Leave this business', who: 'You' }
    : { verb: 'Remove', deed: `Remove ${owner.displayName} as an owner`, who: 'They' };

  function confirm() {
    setIsAsking(false);
    return remove.run(owner);
  }

  return (
    <>
      <Button
        label={verb}
        spokenLabel={deed}
        variant="danger"
        small
        busy={remove.isBusy}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`${deed}?`}
          message={`${who} lose its clients, rates and invoices, and other people’s time. Recorded time and places on boards stay.`}
          confirmLabel={isMe ? 'Leave business' : 'Remove owner'}
          destructive
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
