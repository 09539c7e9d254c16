import type { Authenticator } from '@focus/client';

export interface AccountAdapters {
  /** Null where the system has no passkeys. */
  authenticator: Authenticator | null;
  /** Deletes the documents that the app has written, and its copies of files that the user chose. */
  clearCachedFiles: () => void;
  /** A browser lets one tab at a time open the database. Null on a phone. */
  otherTab: {
    hasDatabase: () => Promise<boolean>;
    askToLetGo: () => void;
  } | null;
}
