import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { VStack } from '../../../ui/layout';
import { HOLD_MS, type DragSurfaceProps } from './drag-surface-props';

/** Starts the pan on a long press. One gesture serves the board, since lists recycle their cards. */
export function DragSurface({ pan, children }: DragSurfaceProps) {
  const gesture = usePanGesture({ ...pan, activateAfterLongPress: HOLD_MS });

  return (
    <GestureDetector gesture={gesture}>
      <VStack grow collapsable={false}>
        {children}
      </VStack>
    </GestureDetector>
  );
}
