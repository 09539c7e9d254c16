import { completeCard, dueCards, moveCard, type DueCard } from '@focus/client';
import type { Shelf } from '@focus/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAction } from '../../../data/use-action';
import { useFormat } from '../../../data/use-format';
import { useQuery } from '../../../data/use-query';
import { Checkbox } from '../../../ui/checkbox';
import { HStack } from '../../../ui/layout';
import { PanelSlice } from '../../../ui/panel';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { PriorityFlag } from '../priorities';

/** A card that is ticked here stays in the list until the sheet closes, so the tick can be undone. */
export function ShelfSheet({
  boardId,
  shelf: { name, from, to },
  onClose,
}: {
  boardId: string;
  shelf: Shelf;
  onClose: () => void;
}) {
  const [cameFrom, setCameFrom] = useState<Record<string, string>>({});
  const due = useQuery(dueCards({ boardId, from, to, withDone: true }));
  const cards = due?.filter((card) => !card.isDone || card.id in cameFrom);

  const toggle = useAction(async (device, { id, columnId, isDone }: DueCard) => {
    if (isDone) return moveCard(device, id, { columnId: cameFrom[id] ?? columnId });

    setCameFrom((earlier) => ({ ...earlier, [id]: columnId }));
    return completeCard(device, id);
  });

  function open(card: DueCard) {
    onClose();
    router.push(`/card/${card.id}`);
  }

  return (
    <Sheet title={name} onClose={onClose} scroll={false}>
      {cards && (
        <FlatList
          data={cards}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Text color="textMuted" style={styles.empty}>
              Nothing is due. Give a card a due date, and it shows here.
            </Text>
          }
          renderItem={({ item, index }) => (
            <PanelSlice isFirst={index === 0} isLast={index === cards.length - 1}>
              <ShelfRow card={item} onToggle={() => toggle(item)} onOpen={() => open(item)} />
            </PanelSlice>
          )}
        />
      )}
    </Sheet>
  );
}

function ShelfRow({
  card,
  onToggle,
  onOpen,
}: {
  card: DueCard;
  onToggle: () => unknown;
  onOpen: () => void;
}) {
  const format = useFormat();

  return (
    <HStack style={styles.row}>
      <Checkbox label={`Complete ${card.title}`} checked={card.isDone} onChange={onToggle} />
      <Touchable onPress={onOpen} style={styles.text}>
        <Text weight="medium" numberOfLines={2} style={card.isDone && styles.done}>
          {card.title}
        </Text>
        <Text variant="meta" color="textMuted">
          {format.day(card.dueDate, 'long')}
        </Text>
      </Touchable>
      {card.priority > 0 && <PriorityFlag priority={card.priority} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  empty: { paddingHorizontal: space.xs },
  row: { paddingLeft: space.xs, paddingRight: space.gutter },
  text: { flex: 1, gap: space.xs, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
});
