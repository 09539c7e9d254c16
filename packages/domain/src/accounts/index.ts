export * from './records.ts';
export * from './sign-in.ts';
