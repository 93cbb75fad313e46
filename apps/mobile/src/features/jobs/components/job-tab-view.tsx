import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Tabs } from "@ridgeboard/ui/components/tabs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { JOB_TABS } from "../job-tabs";

interface JobTabViewProps {
  readonly job: Job;
  readonly tabKey: string | undefined;
}

export function JobTabView({ job, tabKey }: JobTabViewProps): ReactElement {
  const { t } = useTranslation();
  const selectedTab = JOB_TABS.find(({ key }) => key === tabKey) ?? JOB_TABS[0];

  return (
    <View className="gap-4">
      <Tabs
        label={t("jobs.detail.sections")}
        options={JOB_TABS.map(({ key }) => ({ value: key, label: t(`jobs.detail.tabs.${key}`) }))}
        value={selectedTab.key}
        onChange={(tab) => router.setParams({ tab })}
      />
      <selectedTab.Content job={job} />
    </View>
  );
}
