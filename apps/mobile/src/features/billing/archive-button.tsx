import type { Device } from '@focus/client';
import type { Instant } from '@focus/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/footnote';
import { VStack } from '../../ui/layout';

/** Acts at once, and leaves the form around it as it is. A second tap undoes it. */
export function ArchiveButton({
  noun,
  item,
  action,
}: {
  noun: 'client' | 'project';
  item: { id: string; archivedAt: Instant | null };
  action: (device: Device, id: string, isArchived: boolean) => Promise<void>;
}) {
  const setArchived = useAction(action);
  const isArchived = item.archivedAt !== null;

  return (
    <VStack gap="sm">
      <Button
        label={`${isArchived ? 'Unarchive' : 'Archive'} ${noun}`}
        icon={isArchived ? ArchiveRestore : Archive}
        variant="neutral"
        small
        onPress={() => setArchived(item.id, !isArchived)}
      />
      <Footnote>
        {isArchived
          ? `This ${noun} is archived, and is not offered for new work.`
          : `An archived ${noun} is not offered for new work. Its time and invoices stay.`}
      </Footnote>
    </VStack>
  );
}
