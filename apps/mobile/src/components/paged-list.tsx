import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { DataList, type DataListProps } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ApiList } from "../api/use-api-list";
import { ErrorBanner } from "./error-banner";
import { QueryPlaceholder, StaleDataBanner } from "./query-state";

type ManagedProp = "items" | "getKey" | "listEnd" | "onEndReached" | "isLoadingMore" | "onRefresh";

export interface PagedListProps<Item> extends Omit<DataListProps<Item>, ManagedProp> {
  readonly list: ApiList<Item>;
  /** Shown when there are no records at all. */
  readonly empty: ReactNode;
  /** With a search or filter applied, an empty list reads "No results" instead of `empty`. */
  readonly isFiltered?: boolean;
  /** Replaces both the not-found and the not-permitted state. */
  readonly unavailable?: ReactNode;
}

/** A whole page for a useApiList: all of its states, pull to refresh and more rows on scroll. */
export function PagedList<Item extends { readonly id: string }>({
  list,
  empty,
  isFiltered = false,
  unavailable,
  header,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const hasStaleRows = list.data !== undefined && list.error !== null && !list.isLoadMoreError;
  const isForbidden = list.data === undefined && hasErrorCode(list.error, "forbidden");

  function renderEmptyState(): ReactNode {
    if (list.data === undefined) return <QueryPlaceholder query={list} unavailable={unavailable} />;
    if (!isFiltered) return empty;
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t("common.actions.noResults")}
        message={t("common.states.noResultsMessage")}
      />
    );
  }

  return (
    <DataList
      {...props}
      items={list.data ?? []}
      getKey={(item) => item.id}
      header={
        !isForbidden &&
        (header || hasStaleRows) && (
          <>
            {header}
            {hasStaleRows && <StaleDataBanner query={list} />}
          </>
        )
      }
      empty={renderEmptyState()}
      listEnd={list.isLoadMoreError && <ErrorBanner error={list.error} onRetry={list.loadMore} />}
      isLoadingMore={list.isLoadingMore}
      onEndReached={list.isLoadMoreError ? undefined : list.loadMore}
      onRefresh={() => list.refetch()}
    />
  );
}
