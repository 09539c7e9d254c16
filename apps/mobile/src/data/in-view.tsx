import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';

import { catchUp } from './query-cache';

/** A function that stays the same, so that leaving the view redraws nothing. */
export const IsInView = createContext((): boolean => true);

/** The queries of its children rest while `isInView` is false, and catch up afterwards. */
export function ReadInView({ isInView, children }: { isInView: boolean; children: ReactNode }) {
  const cache = useQueryClient();
  const latest = useRef(isInView);
  const readLatest = useCallback(() => latest.current, []);

  useEffect(() => {
    latest.current = isInView;
    if (isInView) void catchUp(cache);
  }, [cache, isInView]);

  return <IsInView value={readLatest}>{children}</IsInView>;
}
