import {
  EXPORT_DATASETS,
  EXPORT_FORMATS,
  exportRoutes,
} from "@ridgeboard/domain/reports/export-routes";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";

import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { sendExport } from "./exports/send-export";
import { getOverview } from "./get-overview";
import { listReportJobs, listReportMovements } from "./report-lists";

export const reportsModule: ServerModule = {
  endpoints: [
    implementRoute(reportRoutes.getOverview, getOverview),
    implementRoute(reportRoutes.listJobs, listReportJobs),
    implementRoute(reportRoutes.listMovements, listReportMovements),
    ...EXPORT_DATASETS.flatMap((dataset) =>
      EXPORT_FORMATS.map((format) =>
        implementRoute(exportRoutes[`${dataset}.${format}`], (context) =>
          sendExport(context, dataset, format),
        ),
      ),
    ),
  ],
};
