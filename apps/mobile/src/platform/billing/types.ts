export type BillingAdapters = object;
