import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { useApiQuery } from "../../api/use-api-query";
import { JobUnavailable } from "../../components/job-unavailable";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlSort } from "../../navigation/use-url-sort";
import { MovementCard, useMovementColumns } from "./components/movement-rows";

export function MovementLogScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const columns = useMovementColumns().map((column) => ({ ...column, isSortable: true }));
  const { sort, setSort, sortQuery } = useUrlSort(movementRoutes.listMovements.query);
  const { data: job } = useApiQuery(jobRoutes.getJob, { params: { id: jobId } });
  const list = useApiList(movementRoutes.listMovements, {
    params: { id: jobId },
    query: sortQuery,
  });

  return (
    <>
      <ScreenHeader title={t("movements.log.title")} />
      <PagedList
        list={list}
        header={job && <Text variant="title">{job.title}</Text>}
        unavailable={<JobUnavailable jobId={jobId} />}
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        renderCard={(movement) => <MovementCard movement={movement} />}
        empty={
          <EmptyState
            icon="clock"
            title={t("movements.log.emptyTitle")}
            message={t("movements.log.emptyMessage")}
          />
        }
      />
    </>
  );
}
