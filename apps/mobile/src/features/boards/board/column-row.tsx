import type { Column } from '@focus/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../../ui/tokens';
import { COLUMNS, type Landing, type Lifted } from '../drag/board-geometry';
import { DragArea } from '../drag/drag-area';
import { clamp } from '../drag/geometry';
import { GivingWay, Reorderable } from '../drag/giving-way';
import { useBoardContext } from './board-context';
import { ColumnView } from './column-view';
import { LiftedView } from './lifted-view';

const MARGIN = space.gutter;
const SPACING = space.sm;
const MIN_COLUMN_WIDTH = 272;
const MAX_COLUMN_WIDTH = 420;

/** A phone shows one column and the edge of the next. Wider boards share out their width. */
function columnSizing(boardWidth: number, count: number) {
  const isPaged = boardWidth < 2 * MIN_COLUMN_WIDTH;
  const share = isPaged ? boardWidth * 0.85 : (boardWidth - 2 * MARGIN + SPACING) / count - SPACING;
  const width = Math.floor(clamp(share, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH));
  return { isPaged, width, stride: width + SPACING };
}

/** The columns side by side. Only those near the screen are mounted. */
export function ColumnRow({
  onDrop,
}: {
  onDrop: (lifted: Lifted, landing: Landing) => Promise<unknown>;
}) {
  const { drag, columns, isAdmin } = useBoardContext();
  const [boardWidth, setBoardWidth] = useState(useWindowDimensions().width);
  const list = useRef<FlatList<Column>>(null);
  const offset = useRef(0);

  const { isPaged, width, stride } = columnSizing(boardWidth, columns.length);
  const order = useMemo(
    () => ({ listId: COLUMNS, ids: columns.map(({ id }) => id), state: drag.state }),
    [columns, drag],
  );

  useEffect(
    () =>
      drag.addList(COLUMNS, {
        measure: () => ({
          items: order.ids.map((id, index) => ({
            id,
            start: MARGIN + index * stride,
            size: stride,
          })),
          viewport: { start: 0, size: boardWidth },
          offset: offset.current,
          contentSize: 2 * MARGIN - SPACING + order.ids.length * stride,
        }),
        scrollTo: (to) => list.current?.scrollToOffset({ offset: to, animated: false }),
      }),
    [drag, order, stride, boardWidth],
  );

  function snapTo({ listId, index }: Landing) {
    const columnIndex = listId === COLUMNS ? index : order.ids.indexOf(listId);
    if (isPaged) list.current?.scrollToOffset({ offset: columnIndex * stride });
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setBoardWidth(layout.width || boardWidth)}
      style={styles.board}
    >
      <DragArea
        drag={drag}
        canLift={({ kind }) => kind === 'card' || isAdmin}
        onDrop={onDrop}
        onSettled={snapTo}
        renderLifted={(lifted) => <LiftedView lifted={lifted} width={width} />}
      >
        <Reorderable value={order}>
          <FlatList
            ref={list}
            horizontal
            data={columns}
            getItemLayout={(_, index) => ({
              index,
              length: stride,
              offset: MARGIN + index * stride,
            })}
            initialNumToRender={Math.ceil(boardWidth / stride)}
            windowSize={3}
            removeClippedSubviews={false}
            snapToInterval={isPaged ? stride : undefined}
            decelerationRate={isPaged ? 'fast' : 'normal'}
            showsHorizontalScrollIndicator={!isPaged}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <GivingWay horizontal id={item.id} style={[styles.column, { width }]}>
                <ColumnView column={item} />
              </GivingWay>
            )}
          />
        </Reorderable>
      </DragArea>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginBottom: space.sm, overflow: 'hidden' },
  content: { paddingLeft: MARGIN, paddingRight: MARGIN - SPACING },
  column: { marginRight: SPACING },
});
