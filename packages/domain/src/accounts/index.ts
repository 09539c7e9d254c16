export * from './account.ts';
export * from './passkeys.ts';
export * from './records.ts';
export * from './sign-in.ts';
export * from './strip-error.ts';
