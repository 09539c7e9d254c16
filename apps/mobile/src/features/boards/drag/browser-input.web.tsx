import type { MouseEvent, TouchEvent } from 'react';

import type { BrowserInputProps } from './browser-input-props';

/** Keeps the browser's own scrolling and clicks out of a drag. */
export function BrowserInput({ isDragging, onPointer, children }: BrowserInputProps) {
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
      onPointerOver={({ pointerType }) => onPointer(pointerType === 'mouse')}
      onTouchStart={keepFromScrolling}
      onClickCapture={swallowClick}
    >
      {children}
    </div>
  );
}
