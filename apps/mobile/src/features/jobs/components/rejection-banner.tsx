import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";

/** The latest rejection: urgent during rework, context once back in QC. */
export function RejectionBanner({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const rejection = job.latestRejection;
  if (rejection === null) return null;

  return (
    <Banner
      tone={job.status === "in_progress" ? "danger" : "neutral"}
      icon="rotate-ccw"
      title={t("jobs.detail.rejectedBy", {
        name: rejection.reviewerName,
        date: formatDate(rejection.at),
      })}
      message={rejection.notes}
    />
  );
}
