import { MINUTE_MS } from '../calendar/instants.ts';
import { Email, Id, Name, TimeZone, type, type Instant } from '../fields.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** One spelling for each address, however it was typed. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export const TypedEmail = type('string').pipe(normalizeEmail, Email);

export const Code = type(/^\d{6}$/).configure({ message: 'Enter the six digits from the email' });

export const CodeRequest = type({ email: TypedEmail });

/** What a device says of itself when it signs in. */
export const DeviceDetails = type({
  name: Name,
  timeZone: TimeZone,
  /** A browser has no keychain, so it keeps its refresh token in an HttpOnly cookie. */
  refreshTokenIn: "'body' | 'cookie'",
});
export type DeviceDetails = typeof DeviceDetails.infer;

export const SignInRequest = type({
  device: DeviceDetails,
  /** Whose unsent work the device holds. Anyone else is refused with `OTHER_PERSON`. */
  'onlyAs?': Id,
});
export type SignInRequest = typeof SignInRequest.infer;

export const OTHER_PERSON = 'otherPerson';

export const CodeSignIn = SignInRequest.merge({ email: TypedEmail, code: Code });

export const REFRESH_PATH = '/api/auth/refresh';

/** Holds the end of a browser's refresh token. The page deletes it to sign out. */
export const REFRESH_TAIL_COOKIE = 'refresh_token_tail';

/** A browser sends no token: its cookie does. */
export const RefreshRequest = type({ 'refreshToken?': 'string <= 1000' });

export interface TokenReply {
  accessToken: string;
  refreshToken?: string;
  serverTime: Instant;
}

export interface SignInReply extends TokenReply {
  userId: string;
  email: string;
  deviceId: string;
}
