import { type } from '../fields.ts';

/** Where the push service reaches a phone. */
export const PushRegistration = type({
  token: /^Expo(?:nent)?PushToken\[[\w-]{1,200}\]$/,
  platform: "'android' | 'ios'",
});
export type PushRegistration = typeof PushRegistration.infer;
