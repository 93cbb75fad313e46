import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";

import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { getDashboard } from "./get-dashboard";

export const dashboardModule: ServerModule = {
  endpoints: [implementRoute(dashboardRoutes.getDashboard, getDashboard)],
};
