export * from './fields.ts';
export * from './input-error.ts';
export * from './lists.ts';
export * from './wording.ts';

export * from './accounts/index.ts';
export * from './billing/index.ts';
export * from './boards/index.ts';
export * from './calendar/index.ts';
export * from './imports/index.ts';
export * from './invoices/index.ts';
export * from './members/index.ts';
export * from './sync/index.ts';
export * from './time/index.ts';
export * from './timer/index.ts';
export * from './triggers/index.ts';
