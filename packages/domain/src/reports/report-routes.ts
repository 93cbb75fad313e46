import { z } from "zod";

import { requirePermission } from "../api/access";
import { createPageSchema, pageQuery } from "../api/pagination";
import { idField } from "../api/request-fields";
import { calendarDateValue, idValue, moneyValue, quantityValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { JOB_STATUSES } from "../jobs/job-rules";
import { movementSchema } from "../movements/movement-schemas";
import { dateRangeQuery } from "./date-range";

export const REPORTS_ACCESS = requirePermission("reports", "view");
export const RANKING_SIZE = 5;

const jobStatusSchema = z.enum(JOB_STATUSES);
const firstReviewSchema = z.enum(["approved", "rejected"]);
const JOB_SORT_KEYS = ["number", "title", "cost"] as const;

const reportJobSchema = z.object({
  id: idValue,
  number: z.number(),
  title: z.string(),
  customerName: z.string(),
  status: jobStatusSchema,
  isDeleted: z
    .boolean()
    .describe("A deleted job is listed only for a range in which it has a cost"),
  cost: moneyValue.describe("The change in the job's rounded cost during the date range"),
});

const reportMovementSchema = movementSchema.extend({ jobTitle: z.string() });

const monthCostSchema = z.object({
  month: calendarDateValue.describe("The first day of the month"),
  cost: moneyValue,
});

const overviewSchema = z.object({
  totalJobs: z.number(),
  activeJobs: z.number(),
  completedJobs: z.number(),
  overallCost: moneyValue,
  jobsByStatus: z.array(z.object({ status: jobStatusSchema, jobCount: z.number() })),
  costByMonth: z.array(monthCostSchema),
  costliestJobs: z.array(reportJobSchema),
  costliestMaterials: z.array(
    z.object({
      id: idValue,
      name: z.string(),
      unit: z.string(),
      quantity: quantityValue,
      cost: moneyValue,
    }),
  ),
  firstReviews: z
    .object({ approved: z.number(), rejected: z.number() })
    .describe("The jobs whose first QC review is in the date range, by its decision"),
  stockByWarehouse: z
    .array(z.object({ id: idValue, name: z.string(), value: moneyValue }))
    .describe("Current stock at current prices"),
  equipment: z
    .object({
      available: z.number(),
      assigned: z.number().describe("Includes the overdue equipment"),
      overdue: z.number(),
      underMaintenance: z.number(),
    })
    .describe("The current state"),
});

export type Overview = z.infer<typeof overviewSchema>;
export type MonthCost = z.infer<typeof monthCostSchema>;
export type ReportJob = z.infer<typeof reportJobSchema>;
export type ReportJobSortKey = (typeof JOB_SORT_KEYS)[number];
export type ReportMovement = z.infer<typeof reportMovementSchema>;

export const reportRoutes = {
  getOverview: defineRoute({
    method: "GET",
    path: "/reports/overview",
    summary: "Get every figure of the overview from one snapshot",
    access: REPORTS_ACCESS,
    topics: ["jobs", "inventory", "warehouses", "equipment"],
    query: dateRangeQuery,
    response: overviewSchema,
  }),
  listJobs: defineRoute({
    method: "GET",
    path: "/reports/jobs",
    summary: "List the visible jobs that were created, moved material or were reviewed in a range",
    access: REPORTS_ACCESS,
    topics: ["jobs"],
    query: dateRangeQuery.safeExtend({
      ...pageQuery.shape,
      status: z.enum([...JOB_STATUSES, "active"]).optional(),
      firstReview: firstReviewSchema.optional(),
      ...createSortFields(JOB_SORT_KEYS, "cost", "desc"),
    }),
    response: createPageSchema(reportJobSchema),
  }),
  listMovements: defineRoute({
    method: "GET",
    path: "/reports/movements",
    summary: "List the pulls and returns of the visible jobs by time",
    access: REPORTS_ACCESS,
    topics: ["jobs", "inventory", "warehouses"],
    query: dateRangeQuery.safeExtend({
      ...pageQuery.shape,
      materialId: idField.optional(),
      ...createSortFields(["at"], "at", "desc"),
    }),
    response: createPageSchema(reportMovementSchema),
  }),
};
