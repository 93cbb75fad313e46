import { dashboardRoutes, RECENT_JOB_COUNT } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import { findChangedJobFields } from "@ridgeboard/domain/jobs/job-changes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canDeleteJob } from "@ridgeboard/domain/jobs/job-rules";
import { parseJobNumber } from "@ridgeboard/domain/jobs/job-search";
import { assertJobVersion, assertTransitionAllowed } from "@ridgeboard/domain/jobs/job-transitions";
import { isZero, roundMoney, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { matchesSearch } from "@ridgeboard/domain/text/search";

import { defineHandler } from "../define-handler";
import {
  buildJobResponse,
  findVisibleJob,
  recordJobActivity,
  saveJobChange,
  saveTransition,
  selectMembers,
  selectVisibleJobs,
} from "../fake-jobs";
import { paginateRows } from "../paginate-rows";

/** The list ignores `sort`, and the dashboard has no waiting items or set-up progress. */
export const jobHandlers = [
  defineHandler(dashboardRoutes.getDashboard, ({ database, actor }) => {
    const jobs = selectVisibleJobs(database, actor).map((job) => buildJobResponse(database, job));
    const completedJobs = jobs.filter((job) => job.status === "completed").length;
    const overallCost = roundMoney(sumDecimals(jobs.map((job) => job.cost)));
    return {
      totalJobs: jobs.length,
      activeJobs: jobs.length - completedJobs,
      completedJobs,
      overallCost: hasPermission(actor.role, "reports", "view") ? overallCost : undefined,
      recentJobs: jobs.slice(0, RECENT_JOB_COUNT),
      waiting: [],
    };
  }),

  defineHandler(jobRoutes.listJobs, ({ database, actor, query }) => {
    const jobs = selectVisibleJobs(database, actor).filter((job) => matchesFilters(job, query));
    return paginateRows(
      jobs.map((job) => buildJobResponse(database, job)),
      query,
    );
  }),

  defineHandler(jobRoutes.getJob, ({ database, actor, params }) =>
    buildJobResponse(database, findVisibleJob(database, actor, params.id)),
  ),

  defineHandler(jobRoutes.listJobActivity, ({ database, actor, params, query }) => {
    const job = findVisibleJob(database, actor, params.id);
    return paginateRows(database.select("jobActivity", { jobId: job.id }).reverse(), query);
  }),

  defineHandler(jobRoutes.listTeamOptions, ({ database, actor, query }) => {
    const members = selectMembers(database, actor.companyId).filter(
      ({ active, role, displayName }) =>
        active && hasPermission(role, "jobs", "view") && matchesSearch(displayName, query.q),
    );
    return paginateRows(members, query);
  }),

  defineHandler(jobRoutes.createJob, ({ database, actor, body }) => {
    const { companyId, userId } = actor;
    assertAssignmentsExist(database, actor, body);
    const job = database.insert("jobs", {
      ...body,
      companyId,
      number: database.select("jobs", { companyId }).length + 1,
      status: "created",
      version: 1,
      archived: false,
      createdBy: userId,
      updatedAt: new Date().toISOString(),
    });
    recordJobActivity(database, actor, job.id, { kind: "job_created", payload: {} });
    return buildJobResponse(database, job);
  }),

  defineHandler(
    jobRoutes.updateJob,
    ({ database, actor, params, body: { version, ...columns } }) => {
      const job = findVisibleJob(database, actor, params.id);
      assertJobVersion(job, version);
      assertAssignmentsExist(database, actor, columns);
      const fields = findChangedJobFields(job, { ...job, ...columns });
      if (fields.length > 0) {
        saveJobChange(database, actor, job, {
          columns,
          event: { kind: "job_updated", payload: { fields } },
        });
      }
      return buildJobResponse(database, job);
    },
  ),

  defineHandler(jobRoutes.deleteJob, ({ database, actor, params }) => {
    const job = findVisibleJob(database, actor, params.id);
    if (!canDeleteJob(actor.role, job)) throw new ApiError("completed_job_not_deletable");
    const entries = database.select("ledgerEntries", { jobId: job.id });
    const netChange = sumDecimals(entries.map((entry) => entry.quantityChange));
    if (!isZero(netChange)) throw new ApiError("job_has_unreturned_materials");
    job.archived = true;
  }),

  defineHandler(jobRoutes.transitionJob, ({ database, actor, params, body }) => {
    const job = findVisibleJob(database, actor, params.id);
    assertTransitionAllowed(actor, job, body);
    saveTransition(database, actor, job, body.to);
    return buildJobResponse(database, job);
  }),
];

function matchesFilters(job, { status, memberId, q }) {
  const hasStatus = status === "active" ? job.status !== "completed" : job.status === status;
  const text = `${job.title} ${job.address} ${job.customerName}`;
  return (
    (!status || hasStatus) &&
    (!memberId || job.memberIds.includes(memberId)) &&
    (matchesSearch(text, q) || job.number === parseJobNumber(q))
  );
}

function assertAssignmentsExist(database, { companyId }, { warehouseIds = [], memberIds = [] }) {
  if (!warehouseIds.every((id) => database.find("warehouses", { id, companyId }))) {
    throw createFieldError("warehouseIds", "not_found");
  }
  if (!memberIds.every((userId) => database.find("memberships", { userId, companyId }))) {
    throw createFieldError("memberIds", "not_found");
  }
}
