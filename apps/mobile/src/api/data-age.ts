import { createContext, use, useEffect, useId } from "react";
import type { StoreApi } from "zustand";

/** When each query of one screen was last fetched, in epoch milliseconds; 0 for never. */
export type FetchTimeStore = StoreApi<Readonly<Record<string, number>>>;

export const FetchTimeContext = createContext<FetchTimeStore | null>(null);

/** Tells the screen's offline banner how old a query's data is. */
export function useReportDataAge(fetchedAt: number): void {
  const store = use(FetchTimeContext);
  const queryId = useId();
  useEffect(() => {
    store?.setState({ [queryId]: fetchedAt });
    return () => store?.setState({ [queryId]: 0 });
  }, [store, queryId, fetchedAt]);
}

export function getOldestFetchTime(fetchTimes: Readonly<Record<string, number>>): number | null {
  const times = Object.values(fetchTimes).filter((time) => time > 0);
  return times.length === 0 ? null : Math.min(...times);
}
