import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { JOB_STATUSES } from "@ridgeboard/domain/jobs/job-rules";
import { JOB_STATUS_TONES } from "@ridgeboard/domain/jobs/job-status-tones";
import { Button } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { Divider } from "@ridgeboard/ui/components/divider";
import { StepTrack } from "@ridgeboard/ui/components/step-track";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { JobFacts } from "./job-facts";

interface JobOverviewCardProps {
  readonly job: Job;
  /** The viewer has no next step, so the card says whose turn it is. */
  readonly isWaitingForOthers: boolean;
}

export function JobOverviewCard({ job, isWaitingForOthers }: JobOverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isWide = useIsWide();
  // Phones start with the facts collapsed, so that the job's materials are on the first screen.
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card className={isWide ? "gap-3" : "py-3"}>
      <StepTrack
        label={t("jobs.detail.progress")}
        steps={JOB_STATUSES.map((status) => t(`jobs.statuses.${status}`))}
        currentIndex={JOB_STATUSES.indexOf(job.status)}
        isComplete={job.status === "completed"}
        tone={JOB_STATUS_TONES[job.status]}
      />
      {isWaitingForOthers && job.status !== "completed" && (
        <Text variant="caption" tone="muted" align="center">
          {t(`jobs.detail.waitingFor.${job.status}`)}
        </Text>
      )}
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <View role="group" aria-label={t("jobs.fields.cost")} className="shrink">
          <Text variant="caption" tone="muted">
            {t("jobs.fields.cost")}
          </Text>
          <Text role="none" variant="heading" isTabular selectable>
            {formatMoney(job.cost)}
          </Text>
        </View>
        {!isWide && (
          <Button
            variant="ghost"
            size="compact"
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={t("jobs.detail.facts")}
            aria-expanded={isExpanded}
            className="-me-2"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isWide || isExpanded) && (
        <>
          <Divider />
          <JobFacts job={job} />
        </>
      )}
    </Card>
  );
}
