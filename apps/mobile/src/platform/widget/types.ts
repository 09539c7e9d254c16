export interface WidgetAdapters {
  /** Null in a browser, which has no home screen. */
  homeScreen: object | null;
}
