/** Dragging along one list, whichever way it runs. Distances are in points. */

export interface Span {
  start: number;
  size: number;
}

/** `start` is measured from the start of the list's content. */
export interface Item extends Span {
  id: string;
}

/** Where a lifted item would land. `index` counts the other items before it. */
export interface Gap {
  index: number;
  start: number;
  afterId: string | null;
}

const EDGE_ZONE = 56;
const TOP_SPEED_PER_MS = 0.8;

export const covers = ({ start, size }: Span, at: number) => at >= start && at < start + size;

export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

/** An item gives way once the lifted one has moved across half of it, whatever their sizes. */
export function gapFor(items: Item[], lifted: Pick<Item, 'id' | 'start'>): Gap {
  let gap: Gap = { index: 0, start: items[0]?.start ?? 0, afterId: null };

  for (const { id, size } of items) {
    if (id === lifted.id) continue;
    if (lifted.start <= gap.start + size / 2) break;
    gap = { index: gap.index + 1, start: gap.start + size, afterId: id };
  }
  return gap;
}

/** How far an item moves to close the place that was left (`from`) and open the gap (`to`). */
export function shiftOf(
  index: number,
  { from, to, size }: { from: number | null; to: number | null; size: number },
): number {
  if (index === from) return 0;

  const closes = from !== null && index > from ? 1 : 0;
  const opens = to !== null && index - closes >= to ? 1 : 0;
  return (opens - closes) * size;
}

/** A list's offset after a finger has rested for a while: the nearer an edge, the faster it goes. */
export function autoScrolled(
  { viewport, offset, contentSize }: { viewport: Span; offset: number; contentSize: number },
  fingerAt: number,
  elapsedMs: number,
): number {
  const depth = (distance: number) => clamp(1 - distance / EDGE_ZONE, 0, 1);
  const pull = depth(viewport.start + viewport.size - fingerAt) - depth(fingerAt - viewport.start);
  if (pull === 0) return offset;

  return clamp(offset + pull * TOP_SPEED_PER_MS * elapsedMs, 0, contentSize - viewport.size);
}
