import { useHasMinWidth } from "@ridgeboard/ui/theme";

const ALL_COLUMNS_MIN_WIDTH = 1200;

/** False when the window has no room for a table's secondary columns beside the sidebar. */
export function useShowsAllColumns(): boolean {
  return useHasMinWidth(ALL_COLUMNS_MIN_WIDTH);
}
