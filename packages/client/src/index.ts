export * from './adapters.ts';
export * from './device.ts';
export type { DeviceState } from './device-state.ts';

export * from './api/errors.ts';
export * from './store/edits.ts';
export * from './store/query.ts';
export * from './sync/refused-changes.ts';
export * from './sync/try-to-sync.ts';

export * from './accounts/index.ts';
export * from './billing/index.ts';
export * from './boards/index.ts';
export * from './imports/index.ts';
export * from './invoices/index.ts';
export * from './members/index.ts';
export * from './time/index.ts';
export * from './timer/index.ts';
export * from './today/index.ts';
export * from './triggers/index.ts';
export * from './widget/index.ts';
