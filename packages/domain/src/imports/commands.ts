import { Currency, Rate } from '../billing/money.ts';
import { Card, Column } from '../boards/records.ts';
import {
  Day,
  Id,
  Instant,
  MAX_NAME_LENGTH,
  Name,
  text,
  Title,
  type,
  wholeNumber,
} from '../fields.ts';
import { Session } from '../time/records.ts';
import { Import, MAX_IMPORT_ROWS } from './records.ts';

export const MAX_ITEMS_PER_CHUNK = 500;
export const MAX_IMPORTED_COLUMNS = 500;
const MAX_IMPORTED_SUBTASKS = 1000;

const OptionalName = text(MAX_NAME_LENGTH);
/** The id that Trello gave it. */
export const SourceId = type(/^[\w-]{1,64}$/);

export const ImportStart = Import.pick('workspaceId', 'source', 'fileName', 'totalCount');
export type ImportStart = typeof ImportStart.infer;

export const ImportReference = type({ importId: Id });
export type ImportReference = typeof ImportReference.infer;

/** A project of the file, with the terms that it and its client get if they are new. */
export const ImportedProject = type({
  project: Name,
  client: OptionalName.or('null'),
  isBillable: 'boolean',
  currency: Currency.or('null'),
  rate: Rate.or('null'),
  clientRate: Rate.or('null'),
});
export type ImportedProject = typeof ImportedProject.infer;

export const ImportedEntry = Session.pick(
  'task',
  'note',
  'start',
  'durationSec',
  'isBillable',
  'isBilledElsewhere',
).and({
  project: Name,
  client: OptionalName,
  person: OptionalName,
  email: OptionalName,
  isMine: 'boolean',
  day: Day,
  clockSec: wholeNumber(0, 24 * 3600).or('null'),
  'twinStart?': Instant,
  /** How many entries with the same identity come before it in the file. */
  repeat: wholeNumber(0, MAX_IMPORT_ROWS),
});
export type ImportedEntry = typeof ImportedEntry.infer;

export const EntryChunk = ImportReference.and({
  /** For a new client whose currency the file does not give. */
  ownCurrency: Currency,
  projects: ImportedProject.array().atMostLength(MAX_ITEMS_PER_CHUNK),
  entries: ImportedEntry.array().atMostLength(MAX_ITEMS_PER_CHUNK),
});
export type EntryChunk = typeof EntryChunk.infer;

export const ImportedBoard = type({
  sourceId: SourceId,
  name: Name,
  columns: Column.pick('name', 'position')
    .and({ sourceId: SourceId, isDone: 'boolean' })
    .array()
    .atLeastLength(1)
    .atMostLength(MAX_IMPORTED_COLUMNS),
});
export type ImportedBoard = typeof ImportedBoard.infer;

export const ImportedCard = Card.pick('title', 'description', 'position', 'dueDate', 'tags').and({
  sourceId: SourceId,
  columnSourceId: SourceId,
  subtasks: type({ title: Title, isDone: 'boolean' }).array().atMostLength(MAX_IMPORTED_SUBTASKS),
});
export type ImportedCard = typeof ImportedCard.infer;

export const CardChunk = ImportReference.and({
  board: ImportedBoard,
  cards: ImportedCard.array().atMostLength(MAX_ITEMS_PER_CHUNK),
});
export type CardChunk = typeof CardChunk.infer;

export interface EntryChunkReply {
  addedCount: number;
  /** Entries from an earlier import that this file shows to have been invoiced since. */
  nowBilledCount: number;
}

export interface CardChunkReply {
  addedCount: number;
  boardId: string;
}

export interface UndoReply {
  /** False while there is more to remove. */
  isDone: boolean;
  /** Entries that stay because they are on an invoice. */
  keptCount: number;
}
