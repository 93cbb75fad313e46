import type { SortFields, SortOrder } from "@ridgeboard/domain/api/sorting";
import type { Sort } from "@ridgeboard/ui/components/data-list";
import { useLocalSearchParams, useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";
import type { z } from "zod";

interface UrlSort<Key extends string> {
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  /** For a list whose `query` is not the `filters` of useUrlFilters, which include the sort. */
  readonly sortQuery: { readonly sort: Key; readonly order: SortOrder };
}

/** Keeps a table's sort in the URL. `querySchema` is the route's `query`, with the default sort. */
export function useUrlSort<Key extends string>(querySchema: {
  readonly shape: SortFields<Key>;
}): UrlSort<Key> {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useLocalSearchParams();
  const key = parseOrDefault<Key>(querySchema.shape.sort, params.sort);
  const order = parseOrDefault(querySchema.shape.order, params.order);
  return {
    sort: { key, direction: order },
    setSort: (sort) => navigation.setParams({ sort: sort.key, order: sort.direction }),
    sortQuery: { sort: key, order },
  };
}

function parseOrDefault<Value>(field: z.ZodType<Value>, param: unknown): Value {
  return field.safeParse(param).data ?? field.parse(undefined);
}
