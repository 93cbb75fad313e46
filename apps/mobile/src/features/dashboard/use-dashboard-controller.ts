import { type Dashboard, dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useCanCall, useCompany } from "../../state/use-session";
import { type JobActions, useJobActions } from "../jobs";

interface DashboardController extends JobActions {
  readonly companyName: string;
  readonly query: QueryStatus<Dashboard>;
  readonly canViewJobs: boolean;
}

export function useDashboardController(): DashboardController {
  const company = useCompany();
  const query = useApiQuery(dashboardRoutes.getDashboard, {});
  const actions = useJobActions(query.data?.recentJobs ?? []);
  const canViewJobs = useCanCall(jobRoutes.listJobs);
  return { ...actions, companyName: company.name, query, canViewJobs };
}
