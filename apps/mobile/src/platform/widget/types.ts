export type WidgetAdapters = object;
