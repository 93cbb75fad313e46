import { useEffect, useState } from "react";

export const SEARCH_DEBOUNCE_MS = 300;

/** Follows `searchText` once typing pauses. A screen's own search uses useUrlFilters instead. */
export function useDebouncedSearch(searchText: string): string {
  const [debouncedText, setDebouncedText] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  return debouncedText;
}
