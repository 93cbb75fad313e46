import { z } from "zod";

import { ACCOUNT_ACCESS, requirePermission, requireRole } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { idField, idParams, versionField } from "../api/request-fields";
import {
  calendarDateValue,
  emptyResponse,
  idValue,
  instantValue,
  moneyValue,
} from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { hasPermission, roleKindSchema, type RoleRights } from "../permissions/permissions";
import { jobActivitySchema } from "./job-activity";
import { jobFieldsSchema } from "./job-fields";
import { JOB_STATUSES } from "./job-rules";
import { TRANSITION_TARGETS } from "./job-transitions";

const JOB_SORT_KEYS = ["number", "title", "plannedStart", "cost"] as const;

export const jobSummarySchema = z.object({
  id: idValue,
  companyId: idValue,
  number: z.number(),
  title: z.string(),
  address: z.string(),
  customerName: z.string(),
  customerPhone: z.string(),
  plannedStart: calendarDateValue,
  status: z.enum(JOB_STATUSES),
  warehouseIds: z.array(idValue),
  memberIds: z.array(idValue),
  cost: moneyValue,
  version: z.number(),
  createdBy: idValue,
  createdAt: instantValue,
  updatedAt: instantValue,
});

const listedJobSchema = jobSummarySchema.extend({
  documentIds: z.array(idValue),
  /** Unlike `version`, it also changes with movements, plans, documents and punch lists. */
  lastActivityId: idValue.nullable(),
});

const teamMemberSchema = z.object({
  id: idValue,
  displayName: z.string(),
  roleKind: roleKindSchema,
  roleName: z.string(),
  active: z.boolean(),
});

const jobSchema = jobSummarySchema.extend({
  members: z.array(teamMemberSchema),
  warehouses: z.array(z.object({ id: idValue, name: z.string(), archived: z.boolean() })),
  documentIds: z.array(idValue),
  latestRejection: z
    .object({ notes: z.string(), reviewerName: z.string(), at: instantValue })
    .nullable(),
  companyHasInspector: z.boolean(),
});

export type JobSummary = z.infer<typeof jobSummarySchema>;
export type ListedJob = z.infer<typeof listedJobSchema>;
export type Job = z.infer<typeof jobSchema>;
export type TeamMember = z.infer<typeof teamMemberSchema>;
export type JobSortKey = (typeof JOB_SORT_KEYS)[number];

const VIEW_ACCESS = requirePermission("jobs", "view");

export const jobRoutes = {
  listJobs: defineRoute({
    method: "GET",
    path: "/jobs",
    summary: "List the visible jobs; `q` searches title, address, customer and number",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    query: searchPageQuery.extend({
      status: z.enum([...JOB_STATUSES, "active"]).optional(),
      memberId: idField.optional(),
      ...createSortFields(JOB_SORT_KEYS, "number", "desc"),
    }),
    response: createPageSchema(listedJobSchema),
  }),
  getJob: defineRoute({
    method: "GET",
    path: "/jobs/:id",
    summary: "Get a job with its team and warehouses",
    access: VIEW_ACCESS,
    topics: ["jobs", "people", "warehouses"],
    params: idParams,
    response: jobSchema,
  }),
  getJobCompany: defineRoute({
    method: "GET",
    path: "/job-links/:id",
    summary: "Find the caller's company in which a job is visible",
    access: ACCOUNT_ACCESS,
    topics: ["account"],
    params: idParams,
    response: z.object({ companyId: idValue, companyName: z.string() }),
  }),
  listJobActivity: defineRoute({
    method: "GET",
    path: "/jobs/:id/activity",
    summary: "List a job's activity, newest first",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    query: searchPageQuery,
    response: createPageSchema(jobActivitySchema),
  }),
  listTeamOptions: defineRoute({
    method: "GET",
    path: "/team-options",
    summary: "List the active members who can be put on a job's team",
    access: requireRole("jobs.create or jobs.edit", canChooseTeam),
    topics: ["people"],
    query: searchPageQuery,
    response: createPageSchema(teamMemberSchema),
  }),
  createJob: defineRoute({
    method: "POST",
    path: "/jobs",
    summary: "Create a job",
    access: requirePermission("jobs", "create"),
    topics: ["jobs"],
    body: jobFieldsSchema.extend({
      customerPhone: jobFieldsSchema.shape.customerPhone.default(""),
      memberIds: jobFieldsSchema.shape.memberIds.default([]),
    }),
    response: jobSchema,
  }),
  updateJob: defineRoute({
    method: "PATCH",
    path: "/jobs/:id",
    summary: "Change a job's details, warehouses or team",
    access: requirePermission("jobs", "edit"),
    topics: ["jobs"],
    params: idParams,
    body: jobFieldsSchema.partial().extend({ version: versionField }),
    response: jobSchema,
  }),
  deleteJob: defineRoute({
    method: "DELETE",
    path: "/jobs/:id",
    summary: "Archive an unfinished job that has no material out",
    access: requirePermission("jobs", "delete"),
    topics: ["jobs"],
    params: idParams,
    response: emptyResponse,
  }),
  transitionJob: defineRoute({
    method: "POST",
    path: "/jobs/:id/transitions",
    summary: "Start a job (its team or an admin) or send it to QC (its team)",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    body: z.object({ to: z.enum(TRANSITION_TARGETS), version: versionField }),
    response: jobSchema,
  }),
};

function canChooseTeam(role: RoleRights): boolean {
  return hasPermission(role, "jobs", "create") || hasPermission(role, "jobs", "edit");
}
