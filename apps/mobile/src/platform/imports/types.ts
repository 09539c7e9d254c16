export type ImportAdapters = object;
