import { useDeviceState } from '../../data/app-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useUnsentChanges } from './use-unsent-changes';

export function OtherPersonSheet(answers: { onConfirm: () => unknown; onClose: () => void }) {
  const email = useDeviceState((state) => state.account?.email);
  const unsentChanges = useUnsentChanges();

  return (
    <ConfirmSheet
      {...answers}
      title={`Discard ${unsentChanges ?? 'unsent changes'}?`}
      message={`This device holds work by ${email} that never reached the server. Signing in to another account erases it. To keep it, sign in with that address first.`}
      confirmLabel="Discard and sign in"
      destructive
    />
  );
}
