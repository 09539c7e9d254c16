export type TriggerAdapters = object;
