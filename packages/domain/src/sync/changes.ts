import { Id, Instant, type } from '../fields.ts';
import { tableNames } from './tables.ts';

/** Raise this when a write changes shape, and teach the server to read the older one. */
export const SCHEMA_VERSION = 1;

export const MAX_WRITES_PER_CHANGE = 500;
/** Of a change as JSON, in UTF-16 units. Each takes at most three bytes on the wire. */
export const MAX_CHANGE_LENGTH = 600_000;

const target = {
  table: type.enumerated(...tableNames),
  id: Id,
  scope: /^[a-z]{1,10}(?::[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}){1,2}$/,
} as const;

const ItemId = type('string <= 600');

/** An object goes by its id, so a later version of it takes the earlier one's place. */
const SetItem = ItemId.or({ id: ItemId });
export type SetItem = typeof SetItem.infer;
export const SetItems = SetItem.array();

const SetEdit = type({ field: 'string', item: SetItem, isPresent: 'boolean' });
export type SetEdit = typeof SetEdit.infer;

const Create = type({ ...target, op: "'create'", fields: 'Record<string, unknown>' });
const Update = type({
  ...target,
  op: "'update'",
  fields: 'Record<string, unknown>',
  setEdits: SetEdit.array().atMostLength(500),
});
const Delete = type({ ...target, op: "'delete'" });

const Write = type.or(Create, Update, Delete);
export type Write = typeof Write.infer;

/** What an update does to its row. */
export type Patch = Pick<typeof Update.infer, 'fields' | 'setEdits'>;

/** One action's row writes. The server applies it whole or refuses it whole, exactly once. */
export const Change = type({
  id: Id,
  at: Instant,
  schemaVersion: 'number.integer',
  writes: Write.array().atLeastLength(1).atMostLength(MAX_WRITES_PER_CHANGE),
});
export type Change = typeof Change.infer;
