import {
  AUDIT_CATEGORIES,
  type AuditEntry,
  auditRoutes,
} from "@ridgeboard/domain/people/audit-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { PagedList } from "../../components/paged-list";
import { useFormat } from "../../i18n/use-format";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { AuditEntryCard, AuditEntryDescription } from "./components/audit-entry-card";

const CATEGORY_FILTERS = ["all", ...AUDIT_CATEGORIES] as const;

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = useUrlFilters(auditRoutes.listAuditEntries.query);
  const { sort, setSort } = useUrlSort(auditRoutes.listAuditEntries.query);
  const list = useApiList(auditRoutes.listAuditEntries, { query: filters });
  const { formatDateTime } = useFormat();

  const columns: Column<AuditEntry>[] = [
    {
      key: "change",
      title: t("people.audit.change"),
      render: (entry) => <AuditEntryDescription entry={entry} />,
    },
    {
      key: "at",
      title: t("movements.log.when"),
      width: 220,
      isSortable: true,
      render: ({ at }) => formatDateTime(at),
    },
  ];

  return (
    <>
      <ScreenHeader title={t("people.audit.title")} />
      <PagedList
        list={list}
        header={
          <FilterChips
            label={t("people.audit.filter")}
            options={CATEGORY_FILTERS.map((value) => ({
              value,
              label: t(`people.audit.categories.${value}`),
            }))}
            value={filters.category ?? "all"}
            onChange={(value) => setFilters({ category: value === "all" ? undefined : value })}
          />
        }
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        renderCard={(entry) => <AuditEntryCard entry={entry} />}
        empty={
          <EmptyState
            icon="file-text"
            title={t("people.audit.emptyTitle")}
            message={t("people.audit.emptyMessage")}
          />
        }
      />
    </>
  );
}
