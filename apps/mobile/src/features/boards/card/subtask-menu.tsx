import { moveSubtask, removeSubtask, undoRemoveSubtask } from '@focus/client';
import type { Subtask } from '@focus/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';

import { useAction } from '../../../data/use-action';
import { MenuSheet } from '../../../ui/menu-sheet';
import { showUndoToast } from '../../../ui/toasts';

export function SubtaskMenu({
  subtask,
  siblings,
  onClose,
}: {
  subtask: Subtask;
  /** All of the card's subtasks, in order. */
  siblings: Subtask[];
  onClose: () => void;
}) {
  const move = useAction(moveSubtask);
  const undoRemove = useAction(undoRemoveSubtask);
  const remove = useAction(async (device) => {
    await removeSubtask(device, subtask.id);
    showUndoToast('Subtask removed', () => undoRemove(subtask));
  });

  function step(by: number) {
    const index = siblings.indexOf(subtask) + by;
    return { disabled: !siblings[index], onPress: () => move(subtask.id, index) };
  }

  return (
    <MenuSheet
      title={subtask.title}
      onClose={onClose}
      items={[
        { label: 'Move up', icon: ArrowUp, ...step(-1) },
        { label: 'Move down', icon: ArrowDown, ...step(1) },
        { label: 'Remove subtask', icon: Trash, destructive: true, onPress: remove },
      ]}
    />
  );
}
