export * from './defaults.ts';
export * from './forms.ts';
export * from './money.ts';
export * from './pricing.ts';
export * from './rates.ts';
export * from './records.ts';
export * from './typed-decimal.ts';
