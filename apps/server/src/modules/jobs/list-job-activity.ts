import type { Page } from "@ridgeboard/domain/api/pagination";
import type { JobActivity } from "@ridgeboard/domain/jobs/job-activity";
import type { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import { getVisibleJob } from "./job-access";

export async function listJobActivity({
  database,
  actor,
  params,
  query,
}: RequestContext<typeof jobRoutes.listJobActivity>): Promise<Page<JobActivity>> {
  const job = await getVisibleJob(database, actor, params.id);
  const entries = database
    .selectFrom("jobActivity")
    .innerJoin("users", "users.id", "jobActivity.actorId")
    .selectAll("jobActivity")
    .select("users.displayName as actorName")
    .where("jobActivity.jobId", "=", job.id)
    .orderBy("jobActivity.id", "desc")
    .$castTo<JobActivity>();
  return fetchPage(entries, query);
}
