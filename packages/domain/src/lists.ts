/** The list with the item at its end, or without it. */
export function withItem<Item>(items: Item[], item: Item, isPresent: boolean): Item[] {
  const others = items.filter((other) => other !== item);
  return isPresent ? [...others, item] : others;
}
