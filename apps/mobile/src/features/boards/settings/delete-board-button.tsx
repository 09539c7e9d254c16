import { deleteBoard } from '@focus/client';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useBusyAction } from '../../../data/use-action';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { showToast } from '../../../ui/toasts';
import type { OpenBoard } from '../with-board';

export function DeleteBoardButton({ board, isAdmin }: OpenBoard) {
  const [isAsking, setIsAsking] = useState(false);
  const remove = useBusyAction(async (device) => {
    await deleteBoard(device, board.id);
    router.dismissTo('/');
    showToast('Board deleted');
  });

  return (
    <>
      <Button
        label="Delete board"
        icon={Trash}
        variant="danger"
        disabled={!isAdmin}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Delete ${board.name}?`}
          message="The board and its cards go for everyone, and cannot be brought back. Its project, the time logged and the invoices are kept."
          confirmLabel="Delete forever"
          destructive
          onConfirm={remove.run}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
