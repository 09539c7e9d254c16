import type { MouseEvent, TouchEvent } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { VStack } from '../../../ui/layout';
import { HOLD_MS, type DragSurfaceProps } from './drag-surface-props';

/** A finger starts the pan with a long press, and a mouse at once. */
export function DragSurface({ pan, isDragging, children }: DragSurfaceProps) {
  const holdMs = useSharedValue(HOLD_MS);
  const gesture = usePanGesture({ ...pan, activateAfterLongPress: holdMs });

  /** The listener goes on the touched element, which gets the moves even once it is off the page. */
  function keepFromScrolling({ target }: TouchEvent) {
    const touch = new AbortController();
    const options = { passive: false, signal: touch.signal };

    target.addEventListener('touchmove', (move) => isDragging() && move.preventDefault(), options);
    target.addEventListener('touchend', () => touch.abort(), options);
    target.addEventListener('touchcancel', () => touch.abort(), options);
  }

  /** The browser ends a drag with a click, which would open the card. */
  function swallowClick(click: MouseEvent) {
    if (isDragging()) click.stopPropagation();
  }

  return (
    <div
      style={{ display: 'contents' }}
      onPointerOver={({ pointerType }) => holdMs.set(pointerType === 'mouse' ? 0 : HOLD_MS)}
      onTouchStart={keepFromScrolling}
      onClickCapture={swallowClick}
    >
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <VStack grow>{children}</VStack>
      </GestureDetector>
    </div>
  );
}
