import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { Button, type ButtonProps } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Section } from "@ridgeboard/ui/components/section";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePreferences } from "../../../state/use-preferences";
import { describeJobSite, type JobActions, JobBadges, NoJobsState, openJob } from "../../jobs";

interface RecentJobsProps extends Pick<JobActions, "getNextStepButton"> {
  readonly jobs: readonly JobSummary[];
}

export function RecentJobs({ jobs, getNextStepButton }: RecentJobsProps): ReactElement {
  const { t } = useTranslation();
  if (jobs.length === 0) return <NoJobsState />;

  return (
    <Section
      title={t("dashboard.recentJobs")}
      action={
        <Button
          variant="ghost"
          size="compact"
          label={t("dashboard.seeAll")}
          className="-my-1"
          onPress={() => router.navigate("/jobs")}
        />
      }
    >
      {jobs.map((job) => (
        <RecentJobCard key={job.id} job={job} nextStepButton={getNextStepButton(job)} />
      ))}
    </Section>
  );
}

interface RecentJobCardProps {
  readonly job: JobSummary;
  readonly nextStepButton: ButtonProps | null;
}

function RecentJobCard({ job, nextStepButton }: RecentJobCardProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();

  return (
    <Card role="group" aria-label={job.title} className="flex-row flex-wrap gap-0 py-1 px-0">
      <Pressable
        className="max-w-full grow basis-[16rem] gap-0.5 rounded-2xl px-4 py-2"
        onPress={() => openJob(job.id)}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {describeJobSite(t, job, locale)}
        </Text>
      </Pressable>
      <View className="max-w-full grow basis-[19.5rem] flex-row flex-wrap content-center items-center gap-1 py-1 pe-2 ps-4">
        <JobBadges job={job} />
        <View className="grow flex-row flex-wrap justify-end gap-1">
          <Button
            variant="ghost"
            size="compact"
            label={t("jobs.actions.open")}
            onPress={() => openJob(job.id)}
          />
          {nextStepButton && <Button variant="tonal" size="compact" {...nextStepButton} />}
        </View>
      </View>
    </Card>
  );
}
