import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canViewJob } from "@ridgeboard/domain/jobs/job-rules";

import type { RequestContext } from "../../platform/http/endpoint";

type Route = typeof jobRoutes.getJobCompany;

/** A job link carries no company id, so this evaluates the caller's role in the job's company. */
export async function getJobCompany({
  database,
  actor,
  params,
}: RequestContext<Route>): Promise<RouteOutput<Route>> {
  const { companyId, companyName, kind, permissions, ...job } = await database
    .selectFrom("jobs")
    .innerJoin("companies", "companies.id", "jobs.companyId")
    .innerJoin("memberships", "memberships.companyId", "jobs.companyId")
    .innerJoin("roles", "roles.id", "memberships.roleId")
    .select(["jobs.companyId", "jobs.status", "jobs.memberIds", "jobs.createdBy"])
    .select(["companies.name as companyName", "roles.kind", "roles.permissions"])
    .where("jobs.id", "=", params.id)
    .where("jobs.archived", "=", false)
    .where("memberships.userId", "=", actor.userId)
    .where("memberships.active", "=", true)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
  const viewer = { userId: actor.userId, role: { kind, permissions } };
  if (!canViewJob(viewer, job)) throw new ApiError("not_found");
  return { companyId, companyName };
}
