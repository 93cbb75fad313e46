import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useCanCall } from "../../state/use-session";
import { JobPlaceholder, returnToJob, useJobQuery } from "../jobs";
import { QcReviewForm } from "./components/qc-review-form";

export function QcReviewScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useJobQuery(jobId);
  const isInspector = useCanCall(qcRoutes.createQcReview);
  const job = query.data;
  if (!job) return <JobPlaceholder title={t("qc.title")} jobId={jobId} query={query} />;

  return (
    <>
      <ScreenHeader title={t("qc.title")} />
      {isInspector && job.status === "qc" ? (
        <QcReviewForm key={job.id} job={job} />
      ) : (
        <Screen>
          <EmptyState
            icon={isInspector ? "clipboard" : "lock"}
            tone="neutral"
            title={t(isInspector ? "qc.notInQcTitle" : "common.states.forbiddenTitle")}
            message={t(isInspector ? "qc.notInQcMessage" : "qc.notInspectorMessage")}
            action={{ label: t("qc.openJob"), onPress: () => returnToJob(job.id) }}
          />
        </Screen>
      )}
    </>
  );
}
