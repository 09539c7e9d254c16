import type { ReactNode } from 'react';
import type { PanGestureConfig } from 'react-native-gesture-handler';

/** A finger that moves sooner than this is scrolling. */
export const HOLD_MS = 280;

export interface DragSurfaceProps {
  pan: PanGestureConfig;
  isDragging: () => boolean;
  children: ReactNode;
}
