import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { canViewJob } from "@ridgeboard/domain/jobs/job-rules";
import { canReviewJobs, JOB_TRANSITIONS } from "@ridgeboard/domain/jobs/job-transitions";
import {
  multiplyDecimals,
  negateDecimal,
  roundMoney,
  sumDecimals,
} from "@ridgeboard/domain/numbers/decimal";

/** Newest first. */
export function selectVisibleJobs(database, actor) {
  return database
    .select("jobs", { companyId: actor.companyId, archived: false })
    .filter((job) => canViewJob(actor, job))
    .reverse();
}

export function findVisibleJob(database, actor, jobId) {
  const job = selectVisibleJobs(database, actor).find(({ id }) => id === jobId);
  if (!job) throw new ApiError("not_found");
  return job;
}

export function selectMembers(database, companyId) {
  return database.select("memberships", { companyId }).map(({ userId, roleId, active }) => {
    const role = database.find("roles", { id: roleId });
    const { displayName } = database.find("users", { id: userId });
    return { id: userId, displayName, role, roleKind: role.kind, roleName: role.name, active };
  });
}

export function buildJobResponse(database, job) {
  const members = selectMembers(database, job.companyId);
  const stockValueChanges = database
    .select("ledgerEntries", { jobId: job.id })
    .map((entry) => multiplyDecimals(entry.quantityChange, entry.unitPrice));
  return {
    ...job,
    cost: roundMoney(negateDecimal(sumDecimals(stockValueChanges))),
    members: members.filter(({ id }) => job.memberIds.includes(id)),
    warehouses: job.warehouseIds.map((id) => database.find("warehouses", { id })),
    latestRejection:
      database.select("qcReviews", { jobId: job.id, decision: "rejected" }).at(-1) ?? null,
    documentIds: database.select("documents", { jobId: job.id }).map(({ id }) => id),
    lastActivityId: database.select("jobActivity", { jobId: job.id }).at(-1)?.id ?? null,
    companyHasInspector: members.some(({ role, active }) => active && canReviewJobs(role)),
  };
}

export function recordJobActivity(database, actor, jobId, event) {
  const at = new Date().toISOString();
  database.insert("jobActivity", {
    jobId,
    actorId: actor.userId,
    actorName: actor.displayName,
    at,
    ...event,
  });
}

export function saveJobChange(database, actor, job, { columns, event }) {
  Object.assign(job, columns, { version: job.version + 1, updatedAt: new Date().toISOString() });
  recordJobActivity(database, actor, job.id, event);
}

/** Call `assertTransitionAllowed` first. */
export function saveTransition(database, actor, job, to) {
  saveJobChange(database, actor, job, {
    columns: { status: to },
    event: { kind: JOB_TRANSITIONS[to].event, payload: {} },
  });
}
