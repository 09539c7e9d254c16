import type { FoundCard } from '@focus/client';

import { Sheet } from '../../ui/sheet';
import { CardSearch } from './card-search';

/** Picks a card of any board, or of one project's boards, and then closes. */
export function CardPickerSheet({
  projectId,
  onChoose,
  onClose,
}: {
  projectId?: string;
  onChoose: (card: FoundCard) => unknown;
  onClose: () => void;
}) {
  function choose(card: FoundCard) {
    onClose();
    onChoose(card);
  }

  return (
    <Sheet title="Choose a card" onClose={onClose} scroll={false}>
      <CardSearch projectId={projectId} onChoose={choose} />
    </Sheet>
  );
}
