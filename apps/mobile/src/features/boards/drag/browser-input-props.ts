import type { ReactNode } from 'react';

export interface BrowserInputProps {
  isDragging: () => boolean;
  onPointer: (isMouse: boolean) => void;
  children: ReactNode;
}
