import { MAX_ITEMS_PER_CHUNK } from '@focus/domain';

/** A character takes up to three bytes, so this keeps a request well under the server's limit. */
const MAX_CHUNK_LENGTH = 300_000;

/** There is always one chunk, so that a board with no cards is sent too. */
export function* chunksOf<Item>(items: Iterable<Item>): Generator<Item[]> {
  let chunk: Item[] = [];
  let length = 0;

  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    const isFull = chunk.length === MAX_ITEMS_PER_CHUNK || length + itemLength > MAX_CHUNK_LENGTH;
    if (isFull && chunk.length > 0) {
      yield chunk;
      chunk = [];
      length = 0;
    }
    chunk.push(item);
    length += itemLength;
  }
  yield chunk;
}
