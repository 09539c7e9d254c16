import type { TimerAdapters } from './types';

export function createTimerAdapters(): TimerAdapters {
  return {};
}
