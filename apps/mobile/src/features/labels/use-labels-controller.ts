import { MAX_PAGE_SIZE } from "@ridgeboard/domain/api/pagination";
import { MAX_LABEL_COUNT } from "@ridgeboard/domain/labels/label-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ApiClient } from "../../api/api-client";
import { type ApiList, useApiList } from "../../api/use-api-list";
import { useDebouncedSearch } from "../../api/use-debounced-search";
import { getErrorText } from "../../i18n/error-text";
import { useServices } from "../../state/services-context";
import {
  LABEL_SOURCES,
  type LabeledRecord,
  type LabelListRoute,
  type LabelType,
} from "./label-sources";

interface LabelsController {
  readonly list: ApiList<LabeledRecord>;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly isFiltered: boolean;
  readonly selectedIds: readonly string[];
  readonly isSelectingAll: boolean;
  readonly toggleSelection: (id: string) => void;
  /** Adds every match of the search, including those beyond the loaded pages. */
  readonly selectAll: () => void;
  readonly clearSelection: () => void;
}

export function useLabelsController(type: LabelType): LabelsController {
  const { t } = useTranslation();
  const { api } = useServices();
  const toast = useToast();
  const { listRoute } = LABEL_SOURCES[type];
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedSearch(searchText).trim() || undefined;
  const list = useApiList(listRoute, { query: { q: query } });
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [isSelectingAll, setIsSelectingAll] = useState(false);

  function addToSelection(ids: readonly string[]): void {
    setSelectedIds((currentIds) => [...new Set([...currentIds, ...ids])].slice(0, MAX_LABEL_COUNT));
  }

  function toggleSelection(id: string): void {
    if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((otherId) => otherId !== id));
    else addToSelection([id]);
  }

  function selectAll(): void {
    setIsSelectingAll(true);
    fetchMatchingIds(api, listRoute, searchText)
      .then(addToSelection)
      .catch((error: Error) => toast.show({ tone: "danger", message: getErrorText(t, error) }))
      .finally(() => setIsSelectingAll(false));
  }

  return {
    list,
    searchText,
    setSearchText,
    isFiltered: query !== undefined,
    selectedIds,
    isSelectingAll,
    toggleSelection,
    selectAll,
    clearSelection: () => setSelectedIds([]),
  };
}

async function fetchMatchingIds(
  api: ApiClient,
  route: LabelListRoute,
  searchText: string,
): Promise<string[]> {
  const ids: string[] = [];
  for (let page = 1; ids.length < MAX_LABEL_COUNT; page += 1) {
    const { items, hasMore } = await api.send(route, {
      query: { q: searchText, page, limit: MAX_PAGE_SIZE },
    });
    ids.push(...items.map((item) => item.id));
    if (!hasMore) break;
  }
  return ids;
}
