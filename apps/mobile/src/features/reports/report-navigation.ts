import type { RouteInput } from "@ridgeboard/domain/api/route";
import type { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import { router } from "expo-router";

export function openReportJobs(params: RouteInput<typeof reportRoutes.listJobs>["query"]): void {
  router.push({ pathname: "/settings/reports/jobs", params });
}

export function openReportMovements(
  params: RouteInput<typeof reportRoutes.listMovements>["query"],
): void {
  router.push({ pathname: "/settings/reports/movements", params });
}
