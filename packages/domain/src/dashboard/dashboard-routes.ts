import { z } from "zod";

import { MEMBER_ACCESS } from "../api/access";
import { calendarDateValue, idValue, moneyValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { jobSummarySchema } from "../jobs/job-routes";

export const RECENT_JOB_COUNT = 10;

/** In display order. Each kind has a query on the server and a presentation in the app. */
export const WAITING_KINDS = [
  "rejectedJobs",
  "jobsToInspect",
  "equipmentRequests",
  "overdueEquipment",
  "todayJobs",
  "lateJobs",
  "heldEquipment",
  "lowStock",
] as const;

const waitingItemSchema = z.object({
  /** The id of the record that the item opens. */
  id: idValue,
  title: z.string(),
  /** A second line of user text, such as an address. */
  detail: z.string(),
  date: calendarDateValue.optional(),
});

const waitingGroupSchema = z.object({
  kind: z.enum(WAITING_KINDS),
  items: z.array(waitingItemSchema),
  hasMore: z.boolean(),
});

const setupProgressSchema = z.object({
  hasWarehouse: z.boolean(),
  hasMaterials: z.boolean(),
  hasTeam: z.boolean(),
});

const dashboardSchema = z.object({
  totalJobs: z.number(),
  activeJobs: z.number(),
  completedJobs: z.number(),
  overallCost: moneyValue.optional().describe("Present with the reports.view permission"),
  recentJobs: z.array(jobSummarySchema),
  waiting: z.array(waitingGroupSchema),
  setup: setupProgressSchema.optional().describe("Present for an admin of a company with no jobs"),
});

export type WaitingKind = (typeof WAITING_KINDS)[number];
export type WaitingItem = z.infer<typeof waitingItemSchema>;
export type WaitingGroup = z.infer<typeof waitingGroupSchema>;
export type SetupProgress = z.infer<typeof setupProgressSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardRoutes = {
  getDashboard: defineRoute({
    method: "GET",
    path: "/dashboard",
    summary: "Get the totals of the visible jobs, the recent jobs and what waits for the caller",
    access: MEMBER_ACCESS,
    topics: ["jobs", "warehouses", "inventory", "equipment", "people"],
    response: dashboardSchema,
  }),
};
