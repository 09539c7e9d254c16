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
}
