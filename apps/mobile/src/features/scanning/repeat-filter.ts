export const REPEAT_TIMEOUT_MS = 2500;

/**
 * A camera reports a code for as long as it is in view. The returned predicate accepts a code again
 * only after REPEAT_TIMEOUT_MS without a report of it.
 */
export function createRepeatFilter(): (code: string) => boolean {
  const lastReportTimes = new Map<string, number>();
  return (code) => {
    const now = Date.now();
    const lastReportTime = lastReportTimes.get(code) ?? -Infinity;
    lastReportTimes.set(code, now);
    return now - lastReportTime >= REPEAT_TIMEOUT_MS;
  };
}
