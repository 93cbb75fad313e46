import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { getPunchList } from "@ridgeboard/domain/qc/qc-rules";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { returnToJob } from "../jobs";
import { JobReviewsPage } from "./components/job-reviews-page";
import { PunchItems } from "./components/punch-items";
import { PunchListProgress } from "./components/punch-list-progress";
import { getOpenItems } from "./qc-presentation";

export function PunchListScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const openJobAction = { label: t("qc.openJob"), onPress: () => returnToJob(jobId) };

  function renderPunchList(reviews: readonly QcReview[], job: Job): ReactElement {
    const punchList = getPunchList(reviews);
    if (punchList.length === 0) {
      return (
        <EmptyState
          icon="tool"
          tone="neutral"
          title={t("qc.punchList.emptyTitle")}
          message={t("qc.punchList.emptyMessage")}
          action={openJobAction}
        />
      );
    }
    const isReadyForQc = job.status === "in_progress" && getOpenItems(punchList).length === 0;
    return (
      <>
        <PunchListProgress punchList={punchList} />
        <View className="gap-2">
          <PunchItems job={job} punchList={punchList} />
          {isReadyForQc && (
            <Banner tone="success" message={t("qc.punchList.allFixed")} action={openJobAction} />
          )}
        </View>
      </>
    );
  }

  return (
    <JobReviewsPage jobId={jobId} title={t("qc.punchList.title")}>
      {renderPunchList}
    </JobReviewsPage>
  );
}
