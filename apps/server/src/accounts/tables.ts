import type { Instant } from '@focus/domain';

export interface AccountServerTables {
  sign_in_codes: { email: string; codeHash: string; expiresAt: Instant; attempts: number };
  /** One row for each sign-in. Deleting it signs the device out. */
  devices: {
    id: string;
    userId: string;
    name: string;
    /** Of the newest refresh token that the device has used. */
    usedGeneration: number;
    signedInAt: Instant;
    lastSeenAt: Instant;
  };
  passkeys: {
    /** The credential's id, in base64url. */
    id: string;
    userId: string;
    name: string;
    publicKey: Uint8Array<ArrayBuffer>;
    counter: number;
    createdAt: Instant;
    lastUsedAt: Instant | null;
  };
  /** `userId` is set when adding a passkey, and null when signing in with one. */
  passkey_challenges: { challenge: string; userId: string | null; expiresAt: Instant };
  allowances: { holder: string; kind: string; used: number; resetsAt: Instant };
}
