import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { getPunchList } from "@ridgeboard/domain/qc/qc-rules";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../api/use-api-query";
import { QueryPlaceholder } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { useCanCall } from "../../state/use-session";
import { JobPlaceholder, returnToJob, useJobQuery } from "../jobs";
import { QcReviewForm } from "./components/qc-review-form";
import { useQcReviews } from "./use-qc-reviews";

export function QcReviewScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const jobQuery = useJobQuery(jobId);
  const checklist = useApiQuery(checklistRoutes.getChecklist, {});
  const reviews = useQcReviews(jobId);
  const isInspector = useCanCall(qcRoutes.createQcReview);
  if (!jobQuery.data)
    return <JobPlaceholder title={t("qc.title")} jobId={jobId} query={jobQuery} />;

  function renderContent(job: Job): ReactElement {
    if (!isInspector || job.status !== "qc") {
      return (
        <Screen>
          <EmptyState
            icon={isInspector ? "clipboard" : "lock"}
            tone="neutral"
            title={t(isInspector ? "qc.notInQcTitle" : "common.states.forbiddenTitle")}
            message={t(isInspector ? "qc.notInQcMessage" : "qc.notInspectorMessage")}
            action={{ label: t("qc.openJob"), onPress: () => returnToJob(job.id) }}
          />
        </Screen>
      );
    }
    if (!checklist.data || !reviews.data) {
      return (
        <Screen>
          <QueryPlaceholder query={checklist.data ? reviews : checklist} />
        </Screen>
      );
    }
    return (
      <QcReviewForm
        // Each rejection starts a new review, with an empty form.
        key={`${job.id}:${job.latestRejection?.at}`}
        job={job}
        checklistItems={checklist.data.items}
        punchList={getPunchList(reviews.data.items)}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t("qc.title")} />
      {renderContent(jobQuery.data)}
    </>
  );
}
