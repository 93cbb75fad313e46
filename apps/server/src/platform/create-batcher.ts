/** Statements over longer id arrays are planned on every run; see `bindIdArray`. */
const MAX_BATCH_SIZE = 10;
/** With this many batches running, new items wait for one to end, or for MAX_WAIT_MS. */
const BUSY_BATCH_COUNT = 2;
const MAX_WAIT_MS = 5;

export type Batch<Item> = readonly [Item, ...Item[]];

interface BatcherOptions<Item, Result> {
  readonly canShareBatch: (first: Item, second: Item) => boolean;
  /** Resolves with one result per item, in the order of `items`. */
  readonly executeBatch: (items: Batch<Item>) => Promise<readonly Result[]>;
}

interface PendingBatch<Item, Result> {
  readonly items: [Item, ...Item[]];
  readonly resolvers: ((result: Promise<Result>) => void)[];
}

/**
 * Combines concurrent calls, so that they share their database round trips. When the server is
 * idle, a call starts within the same turn of the event loop.
 */
export function createBatcher<Item, Result>({
  canShareBatch,
  executeBatch,
}: BatcherOptions<Item, Result>): (item: Item) => Promise<Result> {
  const pendingBatches: PendingBatch<Item, Result>[] = [];
  let runningBatchCount = 0;
  let waitTimer: NodeJS.Timeout | undefined;

  function startPendingBatches(): void {
    clearTimeout(waitTimer);
    for (const { items, resolvers } of pendingBatches.splice(0)) {
      runningBatchCount += 1;
      const execution = executeBatch(items).finally(() => {
        runningBatchCount -= 1;
        startPendingBatches();
      });
      for (const [index, resolve] of resolvers.entries()) {
        resolve(execution.then((results) => results[index] as Result));
      }
    }
  }

  function scheduleStart(): void {
    if (runningBatchCount < BUSY_BATCH_COUNT) setImmediate(startPendingBatches);
    else waitTimer = setTimeout(startPendingBatches, MAX_WAIT_MS);
  }

  return (item) =>
    new Promise((resolve) => {
      if (pendingBatches.length === 0) scheduleStart();
      const batch = pendingBatches.find(
        ({ items }) => items.length < MAX_BATCH_SIZE && canShareBatch(items[0], item),
      );
      if (batch) {
        batch.items.push(item);
        batch.resolvers.push(resolve);
      } else {
        pendingBatches.push({ items: [item], resolvers: [resolve] });
      }
    });
}
