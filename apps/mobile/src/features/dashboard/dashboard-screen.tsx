import { Screen } from "@ridgeboard/ui/components/screen";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "../../components/query-state";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { useHasSidebar } from "../../navigation/use-has-sidebar";
import { UnsentUploadsBanner } from "../documents";
import { SendToQcDialog } from "../job-materials";
import { openNewJob } from "../jobs";
import { NotificationBell } from "../notifications";
import { ScanButton } from "../scanning";
import { DashboardSkeleton } from "./components/dashboard-skeleton";
import { JobTiles } from "./components/job-tiles";
import { RecentJobs } from "./components/recent-jobs";
import { SetupChecklist } from "./components/setup-checklist";
import { WaitingList } from "./components/waiting-list";
import { useDashboardController } from "./use-dashboard-controller";

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasSidebar = useHasSidebar();
  const { companyName, query, canViewJobs, getNextStepButton, jobToSend, closeSendDialog } =
    useDashboardController();

  return (
    <>
      <ScreenHeader
        title={companyName}
        actions={
          <>
            <ScanButton />
            {!hasSidebar && <NotificationBell />}
          </>
        }
      />
      <Screen
        width="full"
        footer={
          query.data?.setup && (
            <WriteButton icon="plus" label={t("jobs.actions.create")} onPress={openNewJob} />
          )
        }
        onRefresh={() => query.refetch()}
      >
        <UnsentUploadsBanner />
        <QueryState query={query} skeleton={<DashboardSkeleton />}>
          {(dashboard) => (
            <>
              <JobTiles dashboard={dashboard} canViewJobs={canViewJobs} />
              <View className={isWide ? "flex-row items-start gap-6" : "gap-6"}>
                {dashboard.waiting.length > 0 && (
                  <View className={isWide ? "w-2/5" : undefined}>
                    <WaitingList groups={dashboard.waiting} />
                  </View>
                )}
                <View className={isWide ? "flex-1" : undefined}>
                  {dashboard.setup && <SetupChecklist progress={dashboard.setup} />}
                  {!dashboard.setup && canViewJobs && (
                    <RecentJobs jobs={dashboard.recentJobs} getNextStepButton={getNextStepButton} />
                  )}
                </View>
              </View>
            </>
          )}
        </QueryState>
      </Screen>
      {jobToSend && <SendToQcDialog job={jobToSend} onClose={closeSendDialog} />}
    </>
  );
}
