import { jobReportRoutes } from "@ridgeboard/domain/job-report/job-report-routes";

import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { getJobReport } from "./get-job-report";

export const jobReportModule: ServerModule = {
  endpoints: [implementRoute(jobReportRoutes.getJobReport, getJobReport)],
};
