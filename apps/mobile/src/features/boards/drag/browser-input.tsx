import type { BrowserInputProps } from './browser-input-props';

/** On a phone an active gesture stops scrolling and presses by itself. */
export function BrowserInput({ children }: BrowserInputProps) {
  return children;
}
