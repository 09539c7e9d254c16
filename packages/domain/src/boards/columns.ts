import type { Board, Card } from './records.ts';

export const LAST_COLUMN_MESSAGE = 'A board needs at least one column.';

/** A card whose column is gone shows in the first. The columns are its board's, in order. */
export function shownColumnOf<Column extends { id: string }>(
  card: Pick<Card, 'columnId'>,
  columns: Column[],
): Column | undefined {
  return columns.find((column) => column.id === card.columnId) ?? columns[0];
}

/** With none marked, or the marked one gone, it is the last. */
export function doneColumnOf<Column extends { id: string }>(
  board: Pick<Board, 'doneColumnId'>,
  columns: Column[],
): Column | undefined {
  return columns.find((column) => column.id === board.doneColumnId) ?? columns.at(-1);
}

export function isCardDone(
  card: Pick<Card, 'columnId'>,
  board: Pick<Board, 'doneColumnId'>,
  columns: { id: string }[],
): boolean {
  return shownColumnOf(card, columns) === doneColumnOf(board, columns);
}
