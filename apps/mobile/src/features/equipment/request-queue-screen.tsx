import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlSort } from "../../navigation/use-url-sort";
import { RequestCard } from "./components/request-card";
import { useRequestColumns } from "./components/use-request-columns";

export function RequestQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { sort, setSort, sortQuery } = useUrlSort(equipmentRoutes.listCheckoutRequests.query);
  const list = useApiList(equipmentRoutes.listCheckoutRequests, { query: sortQuery });
  const columns = useRequestColumns();
  return (
    <>
      <ScreenHeader title={t("equipment.requests.title")} />
      <PagedList
        list={list}
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        renderCard={(request) => <RequestCard request={request} />}
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t("equipment.requests.emptyTitle")}
            message={t("equipment.requests.emptyMessage")}
          />
        }
      />
    </>
  );
}
