import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from './confirm-sheet';
import { Sheet, type SheetProps } from './sheet';

/**
 * Asks before going back would lose what was typed. Render `question` on the form's screen, and
 * call `release` before leaving once the form is saved.
 */
export function useDiscardGuard(isDirty: boolean) {
  const [isReleased, setIsReleased] = useState(false);
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const stopPreventing = usePreventRemove(isDirty && !isReleased, setBlocked);

  function release() {
    setIsReleased(true);
    stopPreventing();
  }

  function discard() {
    setIsReleased(true);
    blocked?.repeat();
  }

  const question = blocked && !isReleased && (
    <DiscardQuestion onDiscard={discard} onKeep={() => setBlocked(undefined)} />
  );
  return { question, release };
}

/** A sheet that holds a form, and asks the same before it closes. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheet
}: SheetProps & { isDirty: boolean }) {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Sheet {...sheet} onClose={isDirty ? () => setIsAsking(true) : onClose}>
      {children}
      {isAsking && <DiscardQuestion onDiscard={onClose} onKeep={() => setIsAsking(false)} />}
    </Sheet>
  );
}

function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
