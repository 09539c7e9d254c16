const ITEMS_PER_STEP = 250;

/** Long work that yields how much of it is done, from 0 to 1, so that a phone can draw between. */
export type Steps<Result> = Generator<number, Result, void>;

/** Visits every item, while the progress goes from `from` to `to`. */
export function* eachInSteps<Item>(
  items: Item[],
  [from, to]: [number, number],
  visit: (item: Item) => void,
): Steps<void> {
  for (let done = 0; done < items.length; done += ITEMS_PER_STEP) {
    yield from + ((to - from) * done) / items.length;
    items.slice(done, done + ITEMS_PER_STEP).forEach(visit);
  }
}

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
