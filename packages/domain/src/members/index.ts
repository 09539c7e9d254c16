export * from './records.ts';
export * from './requests.ts';
export * from './roles.ts';
