import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { VStack } from '../../../ui/layout';
import { TOUCH_TARGET } from '../../../ui/tokens';
import type { BoardDrag } from './board-drag';
import { liftedAt, type Landing, type Lifted, type Point } from './board-geometry';
import { BrowserInput } from './browser-input';
import { GLIDE } from './giving-way';
import { playLiftHaptic } from './lift-haptic';

/** A finger that moves sooner than this is scrolling. A mouse drags at once. */
const HOLD_MS = 280;
/** A finger that has moved less than this is only trembling. */
const TREMBLE = 12;

interface Props {
  drag: BoardDrag;
  canLift: (lifted: Lifted) => boolean;
  /** The gap closes once this has resolved. */
  onDrop: (lifted: Lifted, landing: Landing) => Promise<unknown>;
  onSettled: (landing: Landing) => void;
  renderLifted: (lifted: Lifted) => ReactNode;
  children: ReactNode;
}

/**
 * Turns a finger on its children into a drag, and draws what is lifted above them. One gesture
 * serves the whole board, since a card's own would end when its list recycled it.
 */
export function DragArea({ drag, canLift, onDrop, onSettled, renderLifted, children }: Props) {
  const { moveTo, finish } = drag;
  const [isMouse, setIsMouse] = useState(false);
  const pressedAt = useSharedValue({ x: 0, y: 0 });
  const finger = useSharedValue({ x: 0, y: 0 });
  const isDragging = () => drag.state.getState().lifted !== undefined;
  useEffect(() => finish, [finish]);

  function lift(at: Point) {
    const lifted = liftedAt(at, drag.layoutOf);
    if (!lifted || !canLift(lifted) || isDragging()) return;

    drag.lift(lifted, at);
    void playLiftHaptic();
  }

  async function drop() {
    const released = drag.release();
    if (!released) return;

    const { lifted, landing } = released;
    const { x, y } = landing.corner;
    finger.set(withTiming({ x: x + lifted.grip.x, y: y + lifted.grip.y }, GLIDE));
    if (landing.isMove) await onDrop(lifted, landing);

    setTimeout(() => {
      finish();
      onSettled(landing);
    }, GLIDE.duration);
  }

  const pan = usePanGesture({
    testID: 'board-drag',
    activateAfterLongPress: isMouse ? 0 : HOLD_MS,
    // A long press in the field that adds a card is for pasting.
    hitSlop: { bottom: -TOUCH_TARGET },
    onBegin: ({ x, y }) => {
      pressedAt.set({ x, y });
    },
    onActivate: ({ x, y }) => {
      finger.set({ x, y });
      scheduleOnRN(lift, pressedAt.get());
    },
    onUpdate: ({ x, y }) => {
      const origin = pressedAt.get();
      finger.set({ x, y });
      scheduleOnRN(moveTo, { x, y }, Math.hypot(x - origin.x, y - origin.y) > TREMBLE);
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(canceled ? finish : drop);
    },
  });

  return (
    <BrowserInput isDragging={isDragging} onPointer={setIsMouse}>
      <GestureDetector gesture={pan} touchAction="manipulation">
        <VStack grow collapsable={false}>
          {children}
          <UnderFinger drag={drag} finger={finger} renderLifted={renderLifted} />
        </VStack>
      </GestureDetector>
    </BrowserInput>
  );
}

function UnderFinger({
  drag,
  finger,
  renderLifted,
}: Pick<Props, 'drag' | 'renderLifted'> & { finger: SharedValue<Point> }) {
  const lifted = useStore(drag.state, (state) => state.lifted);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));
  const held = lifted && { left: -lifted.grip.x, top: -lifted.grip.y };

  return (
    <Animated.View aria-hidden style={[styles.lifted, held, motion]}>
      {lifted && renderLifted(lifted)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', height: '100%', pointerEvents: 'none' },
});
