import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { isJobLate } from "@ridgeboard/domain/jobs/job-rules";
import { JOB_STATUS_TONES } from "@ridgeboard/domain/jobs/job-status-tones";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

export function JobBadges({ job }: { readonly job: JobSummary }): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  return (
    <View className="shrink flex-row flex-wrap items-center gap-1">
      <Badge label={t(`jobs.statuses.${job.status}`)} tone={JOB_STATUS_TONES[job.status]} />
      {isJobLate(job, getToday()) && <Badge label={t("jobs.late")} tone="danger" />}
    </View>
  );
}
