/** Bounds how long one step of an import occupies the event loop. */
export const BATCH_SIZE = 2000;

export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
