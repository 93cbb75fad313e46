import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { Banner } from "@ridgeboard/ui/components/banner";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { QueryStatus } from "../api/use-api-query";
import { useIsOnline } from "../api/use-is-online";
import { getErrorText } from "../i18n/error-text";
import { ForbiddenState } from "./permission-gate";

interface QueryPlaceholderProps {
  readonly query: QueryStatus;
  /** Defaults to a list of skeleton rows. */
  readonly skeleton?: ReactNode;
  /** Replaces both the not-found and the not-permitted state. */
  readonly unavailable?: ReactNode;
}

interface QueryStateProps<Data> extends QueryPlaceholderProps {
  readonly query: QueryStatus<Data>;
  readonly children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, offline, not-found, not-permitted or error state. */
export function QueryState<Data>({
  query,
  children,
  ...props
}: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined) return <QueryPlaceholder query={query} {...props} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

/** The state of a query that has no data. */
export function QueryPlaceholder({
  query,
  skeleton,
  unavailable,
}: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error } = query;
  const retryAction = { label: t("common.actions.retry"), onPress: () => void query.refetch() };

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t("common.states.notCachedTitle")}
        message={t("common.states.notCachedMessage")}
        action={{ ...retryAction, variant: "secondary" }}
      />
    );
  }
  if (error === null) return skeleton ?? <SkeletonList />;
  if (hasErrorCode(error, "forbidden")) return unavailable ?? <ForbiddenState />;
  // A link with a malformed id fails validation instead of the lookup.
  const isMalformedId = hasErrorCode(error, "invalid_input") && error.fields?.id !== undefined;
  if (isMalformedId || hasErrorCode(error, "not_found")) {
    return (
      unavailable ?? (
        <EmptyState
          icon="slash"
          tone="neutral"
          title={t("common.states.notFoundTitle")}
          message={t("common.states.notFoundMessage")}
        />
      )
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t("common.states.loadFailedTitle")}
      message={getErrorText(t, error)}
      action={retryAction}
    />
  );
}

/** Warns that a refetch failed. While offline, the screen's offline banner already says so. */
export function StaleDataBanner({ query }: { readonly query: QueryStatus }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || query.error === null || query.isFetching) return null;
  return (
    <Banner
      tone="warning"
      message={t("common.states.refreshFailed")}
      action={{ label: t("common.actions.retry"), onPress: () => void query.refetch() }}
    />
  );
}
