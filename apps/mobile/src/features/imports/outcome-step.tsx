import type { ImportOutcome } from '@focus/client';
import type { ImportSource } from '@focus/domain';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { itemOf } from './wording';

export function OutcomeStep({
  source,
  outcome: { addedCount, skippedCount, nowBilledCount = 0, isFinished, boardId },
  onDone,
}: {
  source: ImportSource;
  outcome: ImportOutcome;
  onDone: () => void;
}) {
  const format = useFormat();
  const items = (count: number) => format.count(count, itemOf(source));

  const sentences = [
    !isFinished && 'You stopped it. Choose the same file again to add the rest.',
    skippedCount > 0 && `Skipped ${items(skippedCount)} that you had already.`,
    nowBilledCount > 0 && `Marked ${items(nowBilledCount)} as billed elsewhere.`,
    addedCount > 0 && 'You can undo this under Past imports.',
  ];

  function openBoard() {
    onDone();
    router.push(`/board/${boardId}`);
  }

  return (
    <Screen
      title="Import"
      footer={
        <>
          {boardId !== undefined && <Button label="Open board" onPress={openBoard} />}
          <Button label="Done" variant={boardId ? 'neutral' : 'primary'} onPress={onDone} />
        </>
      }
    >
      <EmptyState
        picture={
          <Icon
            glyph={isFinished ? CircleCheck : CirclePause}
            color={isFinished ? 'success' : 'warning'}
            size={56}
          />
        }
        title={addedCount > 0 ? `Imported ${items(addedCount)}` : 'Nothing new'}
        message={sentences.filter(Boolean).join(' ')}
      />
    </Screen>
  );
}
