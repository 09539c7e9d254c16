import { Id, type, type Instant } from '../fields.ts';
import type { Scope, Versions } from './scopes.ts';
import type { Rows, TableName } from './tables.ts';

export const MAX_CHANGES_PER_PUSH = 100;

/** Names one life of the server's database: restoring a backup starts a new one. */
const Epoch = Id.or('null');

/** Only a change's envelope is checked here, so that a bad one is refused alone. */
export const PushRequest = type({
  epoch: Epoch,
  changes: type({ id: Id, schemaVersion: 'number.integer' })
    .array()
    .atMostLength(MAX_CHANGES_PER_PUSH),
});
export type PushRequest = typeof PushRequest.infer;

export type ChangeResult =
  | { id: string; status: 'accepted'; versions: Versions }
  | { id: string; status: 'refused'; reason: string };

export interface PushReply {
  epoch: string;
  serverTime: Instant;
  /** In the order sent. A change with no result was not tried, and stays queued. */
  results: ChangeResult[];
}

export const PullRequest = type({
  epoch: Epoch,
  cursors: type.Record('string', '0 <= number.integer <= 9007199254740991'),
});
export type PullRequest = typeof PullRequest.infer;

/** What happened in a scope after version `from`, up to and including version `to`. */
export interface Page {
  scope: Scope;
  from: number;
  to: number;
  hasMore: boolean;
  rows: { [Table in TableName]?: Rows[Table][] };
  tombstones: { table: TableName; id: string }[];
}

export interface PullReply {
  epoch: string;
  serverTime: Instant;
  /** Every scope that the person may read now. */
  versions: Versions;
  pages: Page[];
}

export interface Alert {
  type: 'boardChanged' | 'timerJoined';
  boardId: string;
  cardId: string | null;
}

/** The only message that a device sends. The token goes here so that it is in no URL. */
export const LiveHello = type({ accessToken: 'string' });

export type LiveMessage =
  | { type: 'page'; page: Page }
  | { type: 'heartbeat'; epoch: string; versions: Versions }
  | { type: 'accessChanged' }
  | Alert;

export const HEARTBEAT_MS = 25_000;

/** The close code of a socket whose token is no good, or whose device was signed out. */
export const CLOSE_UNAUTHORIZED = 4401;
