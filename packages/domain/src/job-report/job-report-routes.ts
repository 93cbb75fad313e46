import { z } from "zod";

import { localeSchema } from "../accounts/preferences";
import { requirePermission } from "../api/access";
import { idParams } from "../api/request-fields";
import { defineRoute } from "../api/route";

export const reportCopySchema = z.enum(["customer", "office"]);

export type ReportCopy = z.infer<typeof reportCopySchema>;

export const jobReportRoutes = {
  getJobReport: defineRoute({
    method: "GET",
    path: "/jobs/:id/report.pdf",
    summary: "Download a job's report; `copy=customer` omits prices and internal notes",
    access: requirePermission("jobs", "view"),
    topics: [],
    params: idParams,
    query: z.object({
      locale: localeSchema.optional().describe("Defaults to the caller's language"),
      copy: reportCopySchema.default("office"),
    }),
    responseContentType: "application/pdf",
  }),
};
