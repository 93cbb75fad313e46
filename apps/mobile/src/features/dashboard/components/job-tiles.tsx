import type { Dashboard } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { JobTotalTiles } from "../../../components/job-total-tiles";
import { openScreen } from "../../../navigation/open-screen";

interface JobTilesProps {
  readonly dashboard: Dashboard;
  readonly canViewJobs: boolean;
}

export function JobTiles({ dashboard, canViewJobs }: JobTilesProps): ReactElement {
  return (
    <JobTotalTiles
      totals={dashboard}
      onJobsPress={canViewJobs ? openJobList : undefined}
      onCostPress={() => openScreen("/settings/reports")}
    />
  );
}

function openJobList(status?: string): void {
  router.navigate(status ? `/jobs?status=${status}` : "/jobs");
}
