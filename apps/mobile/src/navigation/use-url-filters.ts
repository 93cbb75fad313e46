import { useLocalSearchParams, useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import type { z } from "zod";

import { SEARCH_DEBOUNCE_MS } from "../api/use-debounced-search";

type Filters<Schema extends z.ZodObject> = Partial<Omit<z.output<Schema>, "page" | "limit">>;

export interface UrlFilters<Values> {
  /** The valid parameters of the URL. Pass them to useApiList as `query`. */
  readonly filters: Values;
  /** `undefined` removes a filter. */
  readonly setFilters: (changes: Values) => void;
  /** The text of the search field. It becomes `filters.q` after 300 ms without typing. */
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
}

/** Keeps a list's search and filters in the URL. `querySchema` is the route's `query`. */
export function useUrlFilters<Schema extends z.ZodObject>(
  querySchema: Schema,
): UrlFilters<Filters<Schema>> {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useLocalSearchParams();
  const urlSearchText = typeof params.q === "string" ? params.q : "";
  /** Text that has not reached the URL yet. */
  const [typedText, setTypedText] = useState<string | null>(null);
  if (typedText === urlSearchText) setTypedText(null);

  function setFilters(changes: object): void {
    const entries = Object.entries(changes).map(([name, value]) => [
      name,
      value === undefined || value === "" ? undefined : String(value),
    ]);
    navigation.setParams(Object.fromEntries(entries));
  }

  const commitSearchText = useEffectEvent((text: string) => setFilters({ q: text }));
  useEffect(() => {
    if (typedText === null) return;
    const timer = setTimeout(() => commitSearchText(typedText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return {
    filters: parseFilters(querySchema, params),
    setFilters,
    searchText: typedText ?? urlSearchText,
    setSearchText: setTypedText,
  };
}

/** Ignores an invalid parameter, so that an edited or outdated link still opens the list. */
function parseFilters<Schema extends z.ZodObject>(
  querySchema: Schema,
  params: Readonly<Record<string, unknown>>,
): Filters<Schema> {
  const filters: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries<z.ZodType>(querySchema.shape)) {
    if (params[name] === undefined || name === "page" || name === "limit") continue;
    const result = schema.safeParse(params[name]);
    if (result.success) filters[name] = result.data;
  }
  return filters as Filters<Schema>;
}
