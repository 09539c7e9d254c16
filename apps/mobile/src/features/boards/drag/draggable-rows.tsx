import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';

import { IconButton } from '../../../ui/button';
import { makeStyles } from '../../../ui/theme';
import { TOUCH_TARGET } from '../../../ui/tokens';
import { gapFor, type Item } from './geometry';
import { GivingWay, GLIDE, Reorderable, type DragState } from './giving-way';
import { playLiftHaptic } from './lift-haptic';

const LIST_ID = 'rows';

/** A short list, all of it mounted, whose rows are dragged by a grip at their end. */
export function DraggableRows<Row extends { id: string }>({
  rows,
  renderRow,
  gripLabel,
  onGripPress,
  onMove,
}: {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  gripLabel: (row: Row) => string;
  onGripPress: (id: string) => void;
  onMove: (id: string, index: number) => Promise<unknown>;
}) {
  const styles = useStyles();
  const [state] = useState(() => createStore<DragState & { lifted?: Item }>(() => ({})));
  const [heights] = useState(() => new Map<string, number>());
  const order = useMemo(
    () => ({ listId: LIST_ID, ids: rows.map(({ id }) => id), state }),
    [rows, state],
  );

  const lifted = useStore(state, (now) => now.lifted);
  const liftedRow = rows.find(({ id }) => id === lifted?.id);
  const travel = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }] }));

  function aim(id: string, distance: number) {
    const items = stacked(order.ids, heights);
    const before = state.getState();
    const item = before.lifted ?? items.find((other) => other.id === id);
    if (item?.id !== id) return;

    if (!before.lifted) void playLiftHaptic();
    const gap = gapFor(items, { id, start: item.start + distance });
    if (gap.index !== before.landing?.index) {
      state.setState({ lifted: item, landing: { ...gap, listId: LIST_ID } });
    }
  }

  async function drop(id: string, isCancelled: boolean) {
    const { lifted: item, landing } = state.getState();

    if (item?.id === id && landing && !isCancelled) {
      travel.set(withTiming(landing.start - item.start, GLIDE));
      if (order.ids[landing.index] !== id) await onMove(id, landing.index);
    }
    setTimeout(() => state.setState({}, true), GLIDE.duration);
  }

  return (
    <Reorderable value={order}>
      {rows.map((row) => (
        <GivingWay
          key={row.id}
          id={row.id}
          onLayout={({ nativeEvent }) => heights.set(row.id, nativeEvent.layout.height)}
          style={styles.row}
        >
          {renderRow(row)}
          <Grip id={row.id} travel={travel} onDrag={aim} onDrop={drop}>
            <IconButton
              label={gripLabel(row)}
              icon={GripVertical}
              color="textMuted"
              onPress={() => !lifted && onGripPress(row.id)}
            />
          </Grip>
        </GivingWay>
      ))}
      {lifted && liftedRow && (
        <Animated.View
          aria-hidden
          style={[styles.row, styles.lifted, { top: lifted.start }, motion]}
        >
          {renderRow(liftedRow)}
        </Animated.View>
      )}
    </Reorderable>
  );
}

function stacked(ids: string[], heights: Map<string, number>): Item[] {
  let end = 0;

  return ids.map((id) => {
    const item = { id, start: end, size: heights.get(id) ?? TOUCH_TARGET };
    end += item.size;
    return item;
  });
}

function Grip({
  id,
  travel,
  onDrag,
  onDrop,
  children,
}: {
  id: string;
  travel: SharedValue<number>;
  onDrag: (id: string, distance: number) => void;
  onDrop: (id: string, isCancelled: boolean) => unknown;
  children: ReactNode;
}) {
  const pan = usePanGesture({
    testID: `grip-${id}`,
    // Less than a scroll view waits for, so that the grip wins.
    activeOffsetY: [-4, 4],
    onUpdate: ({ translationY }) => {
      travel.set(translationY);
      scheduleOnRN(onDrag, id, translationY);
    },
    onDeactivate: ({ canceled }) => scheduleOnRN(onDrop, id, canceled),
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lifted: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingRight: TOUCH_TARGET,
    boxShadow: `0 4px 16px -4px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
