export * from './billable-amounts.ts';
export * from './draft-actions.ts';
export * from './draft-line-actions.ts';
export * from './draft-queries.ts';
export * from './invoice-commands.ts';
export * from './invoice-queries.ts';
export * from './payment-actions.ts';
export * from './ready-to-bill.ts';
