import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionsMenu } from "../../components/actions-menu";
import { AddButton } from "../../components/add-button";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useExportAction } from "../reports";
import { JobCard } from "./components/job-card";
import { NoJobsState } from "./components/no-jobs-state";
import { getChipLabel } from "./job-filters";
import { openJob, openNewJob } from "./job-navigation";
import { useJobColumns } from "./use-job-columns";
import { useJobListController } from "./use-job-list-controller";

export function JobListScreen(): ReactElement {
  const { t } = useTranslation();
  const controller = useJobListController();
  const columns = useJobColumns();
  const { exportAction, exportDialog } = useExportAction({ dataset: "jobs" });

  return (
    <>
      <ScreenHeader
        title={t("common.navigation.jobs")}
        actions={
          <>
            {controller.canCreate && (
              <AddButton label={t("jobs.actions.create")} onPress={openNewJob} />
            )}
            <ActionsMenu actions={[exportAction]} />
          </>
        }
      />
      <PagedList
        list={controller.list}
        isFiltered={controller.isFiltered}
        header={
          <>
            <SearchField
              label={t("jobs.list.search")}
              placeholder={t("jobs.list.searchPlaceholder")}
              maxLength={MAX_SEARCH_LENGTH}
              value={controller.searchText}
              onChangeText={controller.setSearchText}
            />
            <FilterChips
              label={t("common.fields.status")}
              options={controller.chips.map((chip) => ({
                value: chip,
                label: getChipLabel(t, chip),
              }))}
              value={controller.selectedChip}
              onChange={controller.selectChip}
            />
          </>
        }
        columns={columns}
        sort={controller.sort}
        onSortChange={controller.setSort}
        onRowPress={(job) => openJob(job.id)}
        renderCard={(job) => <JobCard job={job} onPress={() => openJob(job.id)} />}
        empty={<NoJobsState />}
      />
      {exportDialog}
    </>
  );
}
