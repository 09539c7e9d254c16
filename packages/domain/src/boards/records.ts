import { Day, Id, Instant, Name, Note, requiredText, Title, type, wholeNumber } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';
import { Position } from './positions.ts';

export const DEFAULT_COLUMN_NAMES = ['To Do', 'Doing', 'Done'];
export const DEFAULT_SHELF_DAYS = 7;
export const MAX_SHELF_DAYS = 14;
export const TRASH_DAYS = 30;

const MAX_TAGS = 50;
export const MAX_TAG_LENGTH = 50;

export const CardTags = requiredText(MAX_TAG_LENGTH, 'Enter a tag')
  .array()
  .narrow(
    (tags, context) =>
      tags.length <= MAX_TAGS || context.reject({ message: `Use at most ${MAX_TAGS} tags` }),
  );

export const Board = type({
  id: Id,
  workspaceId: Id,
  projectId: Id,
  name: Name,
  shelfDaysAhead: wholeNumber(1, MAX_SHELF_DAYS),
  /** With none marked, or the marked one gone, the last column is the done column. */
  doneColumnId: Id.or('null'),
  createdAt: Instant,
});
export type Board = typeof Board.infer;

export const Column = type({
  id: Id,
  boardId: Id,
  name: Name,
  position: Position,
  sortRule: "'manual' | 'dueDate' | 'priority'",
});
export type Column = typeof Column.infer;

export const Card = type({
  id: Id,
  boardId: Id,
  columnId: Id,
  position: Position,
  title: Title,
  description: Note,
  /** From 0, none, to 4, urgent. */
  priority: wholeNumber(0, 4),
  dueDate: Day.or('null'),
  tags: CardTags,
  assigneeIds: Id.array().atMostLength(200),
  deletedAt: Instant.or('null'),
  createdAt: Instant,
});
export type Card = typeof Card.infer;

export const Subtask = type({
  id: Id,
  boardId: Id,
  cardId: Id,
  title: Title,
  position: Position,
  doneAt: Instant.or('null'),
  doneBy: Id.or('null'),
});
export type Subtask = typeof Subtask.infer;

/** Everyone's time on the card with the same id. Only the server writes it. */
const CardTotal = type({ id: Id, boardId: Id, totalSec: 'number.integer' });

export const boardTables = {
  boards: syncedTable(Board, { scope: ['board', 'id'] }),
  columns: syncedTable(Column, { scope: ['board', 'boardId'] }),
  cards: syncedTable(Card, {
    scope: ['board', 'boardId'],
    together: [['columnId', 'position']],
    sets: ['tags', 'assigneeIds'],
  }),
  subtasks: syncedTable(Subtask, {
    scope: ['board', 'boardId'],
    together: [['doneAt', 'doneBy']],
  }),
  card_totals: syncedTable(CardTotal, { scope: ['board', 'boardId'] }),
};
