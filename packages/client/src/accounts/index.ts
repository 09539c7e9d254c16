export * from './access.ts';
export * from './account-data.ts';
export * from './authenticator.ts';
export * from './profile.ts';
export * from './sign-in.ts';
export { signOut } from './sign-out.ts';
