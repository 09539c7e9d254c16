import { Id, type, type Instant } from '../fields.ts';
import { TypedEmail } from './sign-in.ts';

export interface SignedInDevice {
  id: string;
  name: string;
  signedInAt: Instant;
  lastSeenAt: Instant;
}

export interface SavedPasskey {
  id: string;
  name: string;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

/** All that can get into an account, apart from its mailbox. */
export interface AccountAccess {
  devices: SignedInDevice[];
  passkeys: SavedPasskey[];
}

/** A board that goes with a deleted account, though other people are on it. */
export interface LostBoard {
  id: string;
  name: string;
  otherMemberCount: number;
}

export const DeleteAccountRequest = type({
  /** Typed by the person, as their confirmation. */
  email: TypedEmail,
  /** The lost boards that the person was shown. */
  lostBoardIds: Id.array(),
});
export type DeleteAccountRequest = typeof DeleteAccountRequest.infer;
