/** Dragging across a board. Points and viewports are measured from the board's top left corner. */
import { clamp, covers, gapFor, type Gap, type Item, type Span } from './geometry';

/** The id of the list that holds the columns. A list of cards has its column's id. */
export const COLUMNS = 'columns';

export interface Point {
  x: number;
  y: number;
}

export interface ListLayout {
  items: Item[];
  viewport: Span;
  offset: number;
  contentSize: number;
}

/** Undefined for a column that is too far off screen to be laid out. */
export type LayoutOf = (listId: string) => ListLayout | undefined;

export interface Lifted {
  kind: 'card' | 'column';
  id: string;
  /** Along its list. */
  size: number;
  /** Where the finger holds it, from its own top left corner. */
  grip: Point;
}

export interface Landing extends Gap {
  listId: string;
  corner: Point;
  /** False where the item lies there already. */
  isMove: boolean;
}

const inContent = ({ viewport, offset }: ListLayout, at: number) => at - viewport.start + offset;
const onBoard = ({ viewport, offset }: ListLayout, at: number) => at + viewport.start - offset;

/** The card under the finger, or the column whose header it is on. */
export function liftedAt(finger: Point, layoutOf: LayoutOf): Lifted | undefined {
  const columns = layoutOf(COLUMNS);
  const column = columns?.items.find((item) => covers(item, inContent(columns, finger.x)));
  const cards = column && layoutOf(column.id);
  if (!columns || !cards) return undefined;

  const x = finger.x - onBoard(columns, column.start);
  if (finger.y < cards.viewport.start) {
    return { kind: 'column', id: column.id, size: column.size, grip: { x, y: finger.y } };
  }

  const card = cards.items.find((item) => covers(item, inContent(cards, finger.y)));
  if (!card || !covers(cards.viewport, finger.y)) return undefined;

  const y = finger.y - onBoard(cards, card.start);
  return { kind: 'card', id: card.id, size: card.size, grip: { x, y } };
}

export function landingOf(lifted: Lifted, finger: Point, layoutOf: LayoutOf): Landing | undefined {
  const columns = layoutOf(COLUMNS);
  if (!columns) return undefined;

  if (lifted.kind === 'column') {
    const gap = gapIn(columns, lifted.id, finger.x - lifted.grip.x);
    return { ...gap, listId: COLUMNS, corner: { x: onBoard(columns, gap.start), y: 0 } };
  }

  const column = nearest(columns.items, inContent(columns, finger.x));
  const cards = column && layoutOf(column.id);
  if (!cards) return undefined;

  // A finger that has left the list still drops the card among those that can be seen.
  const { start, size } = cards.viewport;
  const gap = gapIn(cards, lifted.id, clamp(finger.y - lifted.grip.y, start, start + size));
  const corner = { x: onBoard(columns, column.start), y: onBoard(cards, gap.start) };
  return { ...gap, listId: column.id, corner };
}

function gapIn(list: ListLayout, id: string, edge: number) {
  const gap = gapFor(list.items, { id, start: inContent(list, edge) });
  return { ...gap, isMove: list.items[gap.index]?.id !== id };
}

function nearest(items: Item[], at: number): Item | undefined {
  return items.find(({ start, size }) => at < start + size) ?? items.at(-1);
}
