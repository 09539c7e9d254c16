import type { WidgetAdapters } from './types';

export function createWidgetAdapters(): WidgetAdapters {
  return { homeScreen: null };
}
