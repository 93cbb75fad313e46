import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { Spinner } from "@ridgeboard/ui/components/spinner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "../../../components/query-state";
import { ShowMoreButton } from "../../../components/show-more-button";
import { type CopyPlanOptions, useCopyPlanController } from "../use-copy-plan-controller";

interface CopyPlanSheetProps extends CopyPlanOptions {
  /** The job that is being planned, which the list leaves out. */
  readonly jobId: string;
}

export function CopyPlanSheet({ jobId, onCopy, onClose }: CopyPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const controller = useCopyPlanController({ onCopy, onClose });
  const { list, pendingJobId, errorText } = controller;

  function renderJobs(jobs: readonly JobSummary[]): ReactElement {
    const otherJobs = jobs.filter((job) => job.id !== jobId);
    if (otherJobs.length === 0) {
      return <EmptyState icon="search" tone="neutral" title={t("common.actions.noResults")} />;
    }
    return (
      <View className="gap-2">
        {otherJobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.title}
            subtitle={job.address}
            leading={job.id === pendingJobId && <Spinner />}
            onPress={() => controller.copyFromJob(job)}
          />
        ))}
        <ShowMoreButton list={list} />
      </View>
    );
  }

  return (
    <Sheet
      title={t("movements.plan.copy")}
      isBusy={pendingJobId !== null}
      onClose={onClose}
      toolbar={
        <>
          <SearchField
            label={t("jobs.list.search")}
            maxLength={MAX_SEARCH_LENGTH}
            value={controller.searchText}
            onChangeText={controller.setSearchText}
          />
          {errorText !== null && <Banner tone="warning" message={errorText} />}
        </>
      }
    >
      <QueryState query={list}>{renderJobs}</QueryState>
    </Sheet>
  );
}
