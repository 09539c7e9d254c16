import { signOut } from '@focus/client';

import { useDeviceState } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useUnsentChanges } from './use-unsent-changes';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const unsentChanges = useUnsentChanges();
  const isReadOnly = useDeviceState((state) => state.account?.isExpired);
  const { run, isBusy } = useBusyAction(signOut);

  const wayToKeep = isReadOnly ? 'sign in again' : 'go online';
  const wording = unsentChanges
    ? {
        title: `Discard ${unsentChanges}?`,
        message: `Some of your work is only on this device, and signing out erases it. To keep it, ${wayToKeep} first.`,
        confirmLabel: 'Discard and sign out',
      }
    : {
        title: 'Sign out?',
        message: 'Your work is saved on the server, and will be removed from this device.',
        confirmLabel: 'Sign out here',
      };

  return (
    <ConfirmSheet
      {...wording}
      destructive
      busy={isBusy}
      onConfirm={() => run()}
      onClose={onClose}
    />
  );
}
