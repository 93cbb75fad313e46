import {
  type Dashboard,
  type dashboardRoutes,
  RECENT_JOB_COUNT,
} from "@ridgeboard/domain/dashboard/dashboard-routes";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";

import type { RequestContext } from "../../platform/http/endpoint";
import { selectVisibleJobs } from "../jobs/list-jobs";
import { getJobTotals } from "./get-job-totals";
import { getSetupProgress } from "./get-setup-progress";
import { listWaitingGroups } from "./list-waiting-groups";

export async function getDashboard({
  database,
  actor,
}: RequestContext<typeof dashboardRoutes.getDashboard>): Promise<Dashboard> {
  const [totals, recentJobs, waiting] = await Promise.all([
    getJobTotals(database, actor),
    selectVisibleJobs(database, actor).orderBy("number", "desc").limit(RECENT_JOB_COUNT).execute(),
    listWaitingGroups(database, actor),
  ]);
  const needsSetup = actor.role.kind === "admin" && totals.jobCount === 0;
  return {
    totalJobs: totals.jobCount,
    activeJobs: totals.jobCount - totals.completedCount,
    completedJobs: totals.completedCount,
    overallCost: hasPermission(actor.role, "reports", "view") ? totals.cost : undefined,
    recentJobs,
    waiting,
    setup: needsSetup ? await getSetupProgress(database, actor) : undefined,
  };
}
