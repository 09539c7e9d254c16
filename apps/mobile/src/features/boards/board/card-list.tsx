import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { GapOutline, GivingWay, Reorderable } from '../drag/giving-way';
import { BoardCard } from './board-card';
import { useBoardContext } from './board-context';
import { COLUMN_HEADER_HEIGHT } from './column-header';

/** Room under the last card, for a gap to open in. */
const END_ROOM = 72;

const keyOf = (id: string) => id;

/** One column's cards, virtualised, as a list that the board's drag can measure and scroll. */
export function CardList({
  columnId,
  ids,
  revealedId,
  emptyMessage,
  onEndReached,
}: {
  columnId: string;
  ids: string[] | undefined;
  /** A card to scroll to, once. */
  revealedId: string | undefined;
  emptyMessage: string;
  onEndReached: () => unknown;
}) {
  const { drag, doneColumnId } = useBoardContext();
  const list = useRef<FlashListRef<string>>(null);
  const viewport = useRef({ start: COLUMN_HEADER_HEIGHT, size: useWindowDimensions().height });
  const lastRevealedId = useRef<string>(undefined);

  const order = useMemo(
    () => ({ listId: columnId, ids: ids ?? [], state: drag.state }),
    [columnId, ids, drag],
  );

  useEffect(
    () =>
      drag.addList(order.listId, {
        measure() {
          const items = order.ids.map((id, index) => {
            const { y = 0, height = 0 } = list.current?.getLayout(index) ?? {};
            return { id, start: y, size: height };
          });
          return {
            items,
            viewport: viewport.current,
            offset: list.current?.getAbsoluteLastScrollOffset() ?? 0,
            contentSize: items.reduce((sum, { size }) => sum + size, END_ROOM),
          };
        },
        scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
      }),
    [drag, order],
  );

  useEffect(() => {
    const index = revealedId ? order.ids.indexOf(revealedId) : -1;
    if (index < 0 || revealedId === lastRevealedId.current) return;

    lastRevealedId.current = revealedId;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [order, revealedId]);

  const isDone = columnId === doneColumnId;
  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<string>) => (
      <GivingWay id={item}>
        <BoardCard cardId={item} isDone={isDone} />
      </GivingWay>
    ),
    [isDone],
  );

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        viewport.current = { start: layout.y, size: layout.height };
      }}
      style={styles.viewport}
    >
      {ids && (
        <Reorderable value={order}>
          <FlashList
            ref={list}
            data={ids}
            keyExtractor={keyOf}
            renderItem={renderCard}
            ListHeaderComponent={GapOutline}
            ListEmptyComponent={
              <Text variant="callout" color="textMuted" style={styles.empty}>
                {emptyMessage}
              </Text>
            }
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </Reorderable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: END_ROOM },
  empty: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
