import type { Topic } from "@ridgeboard/domain/api/topics";

const MIN_PAUSE_MS = 500;
const MAX_PAUSE_MS = 15_000;
const PAUSE_TO_REFETCH_RATIO = 3;

interface RefetchScheduler {
  readonly scheduleRefetch: (topics: readonly Topic[]) => void;
  readonly cancelRefetches: () => void;
}

/**
 * Refetches at once when idle. Later changes are merged and wait for a pause that grows with the
 * previous refetch's duration, so a slow connection stays mostly free for the user's own requests.
 */
export function createRefetchScheduler(
  invalidateTopics: (topics: readonly Topic[]) => Promise<void>,
): RefetchScheduler {
  const pendingTopics = new Set<Topic>();
  let isBusy = false;

  async function refetchPendingTopics(): Promise<void> {
    isBusy = pendingTopics.size > 0;
    if (!isBusy) return;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    const startTime = Date.now();
    await invalidateTopics(topics);
    const pauseMs = Math.max(MIN_PAUSE_MS, PAUSE_TO_REFETCH_RATIO * (Date.now() - startTime));
    setTimeout(() => void refetchPendingTopics(), Math.min(pauseMs, MAX_PAUSE_MS));
  }

  return {
    scheduleRefetch(topics) {
      for (const topic of topics) pendingTopics.add(topic);
      if (!isBusy) void refetchPendingTopics();
    },
    cancelRefetches: () => pendingTopics.clear(),
  };
}
