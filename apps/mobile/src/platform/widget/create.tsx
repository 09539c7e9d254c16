import type { WidgetAdapters } from './types';

/** For the web. Metro tries `.ts` first, so as `create.ts` this would hide each phone's `.tsx`. */
export function createWidgetAdapters(): WidgetAdapters {
  return { homeScreen: null };
}
