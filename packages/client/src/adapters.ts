import type { Clock, DeviceDetails } from '@focus/domain';

export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  all(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

export interface TokenStore {
  refreshTokenIn: DeviceDetails['refreshTokenIn'];
  /** Throws when the token cannot be read just now, as on a phone that is still locked. */
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** What an entry point hands to `openDevice`. */
export interface DeviceAdapters {
  database: SqlDriver;
  clock: Clock;
  newId: () => string;
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  tokenStore: TokenStore;
  describeDevice: () => Pick<DeviceDetails, 'name' | 'timeZone'>;
  /** For faults that nobody expected. */
  reportError: (error: unknown) => void;
}
