import { dueCardCount } from '@focus/client';
import { type Board, counted, type Shelf, shelvesOn } from '@focus/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useToday } from '../../../data/use-now';
import { useQuery } from '../../../data/use-query';
import { Tag } from '../../../ui/tag';
import { space } from '../../../ui/tokens';
import { ButtonChip } from '../chip';
import { ShelfSheet } from './shelf-sheet';

export function Shelves({ board }: { board: Board }) {
  const today = useToday();
  const [openName, setOpenName] = useState<string>();

  const shelves = shelvesOn(today, board.shelfDaysAhead);
  const open = shelves.find((shelf) => shelf.name === openName);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {shelves.map((shelf) => (
          <ShelfChip
            key={shelf.name}
            boardId={board.id}
            shelf={shelf}
            isPressing={shelf.to === today}
            onPress={() => setOpenName(shelf.name)}
          />
        ))}
      </ScrollView>
      {open && (
        <ShelfSheet boardId={board.id} shelf={open} onClose={() => setOpenName(undefined)} />
      )}
    </>
  );
}

function ShelfChip({
  boardId,
  shelf,
  isPressing,
  onPress,
}: {
  boardId: string;
  shelf: Shelf;
  isPressing: boolean;
  onPress: () => void;
}) {
  const count = useQuery(dueCardCount(boardId, shelf), { keepPrevious: true });

  return (
    <ButtonChip
      label={shelf.name}
      spokenLabel={
        count === undefined ? shelf.name : `${shelf.name}, ${counted(count, 'card')} due`
      }
      trailing={
        <Tag label={String(count ?? '–')} tone={isPressing && count ? 'accent' : 'neutral'} />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
