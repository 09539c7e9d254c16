import type { Instant, Rows, Scope, TableName } from '@focus/domain';
import type { Generated, Kysely } from 'kysely';

/** Tables that never leave the device. Their `json` columns hold JSON text. */
export interface LocalTables {
  device_values: { key: string; json: string };
  cursors: { scope: Scope; version: number };
  /** Changes in the order made. Accepted ones stay a while, in case the server is restored. */
  outbox: {
    sequence: Generated<number>;
    id: string;
    at: Instant;
    label: string;
    json: string;
    status: 'unsent' | 'accepted' | 'refused';
    /** It was made before a restore, so a refusal may not be the server's last word. */
    isReplay: Generated<boolean>;
    answeredAt: Instant | null;
    reason: string | null;
  };
  /** The writes that are laid over the server's rows. */
  pending_writes: {
    sequence: Generated<number>;
    changeId: string;
    table: TableName;
    rowId: string;
    scope: Scope;
    json: string;
    acceptedVersion: number | null;
  };
  /** The server's copy of each row that has pending writes. Null where it has no such row. */
  server_rows: { table: TableName; rowId: string; json: string | null };
  /** Rows that the device expects the server to write, and shows meanwhile. */
  guesses: { table: TableName; rowId: string };
}

export const localTableNames = [
  'device_values',
  'cursors',
  'outbox',
  'pending_writes',
  'server_rows',
  'guesses',
] as const satisfies (keyof LocalTables)[];

export interface DeviceTables extends Rows, LocalTables {}

export type Db = Kysely<DeviceTables>;
