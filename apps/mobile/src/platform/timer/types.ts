export type TimerAdapters = object;
