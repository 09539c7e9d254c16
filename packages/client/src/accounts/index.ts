export * from './profile.ts';
export * from './sign-in.ts';
